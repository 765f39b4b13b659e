import { create } from "zustand";

import { useSession } from "@/services/session/store";

/** Steps that are offered once on the way in, and that the server knows nothing of. */
export const useOfferedSteps = create(() => ({ newPassword: false, permissions: false }));

export type Stage = "signedOut" | "newPassword" | "onboarding" | "athlete";

/** How far the user is on the way in, which decides the screens that exist. */
export function useStage(): Stage {
  const { accountId, lastUser } = useSession();
  const offered = useOfferedSteps();
  if (!accountId) return "signedOut";
  if (offered.newPassword) return "newPassword";
  return lastUser?.onboarded && !offered.permissions ? "athlete" : "onboarding";
}
