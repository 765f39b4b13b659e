import type { UserChanges } from "@sidejudge/core";
import { useMutationState } from "@tanstack/react-query";

import { type AthleteAccount, useAthleteAccount } from "@/features/account/hooks/useAccount";
import { ACCOUNT_UPDATE_KEY, useUpdateAccount } from "@/features/account/hooks/useUpdateAccount";
import { tickHaptic } from "@/services/device/haptics";

type Preferences = Pick<AthleteAccount, "unit" | "autoSaveToLibrary" | "alerts">;
type PreferenceChanges = Pick<UserChanges, keyof Preferences>;

function withChanges(before: Preferences, changes: PreferenceChanges): Preferences {
  return { ...before, ...changes, alerts: { ...before.alerts, ...changes.alerts } };
}

/** A change shows at once, and goes back if the server does not take it. */
export function usePreferences(): Preferences & { change: (changes: PreferenceChanges) => void } {
  const update = useUpdateAccount();
  const underWay = useMutationState({
    filters: { mutationKey: ACCOUNT_UPDATE_KEY, status: "pending" },
    select: ({ state }) => state.variables as UserChanges,
  });
  return {
    ...underWay.reduce<Preferences>(withChanges, useAthleteAccount()),
    change(changes) {
      tickHaptic();
      update.mutate(changes);
    },
  };
}
