import { useAthleteAccount } from "@/features/account/hooks/useAccount";

import type { SetPlan } from "../setPlan";
import { useRecordPreference } from "./useRecordPreference";

/** The set that the camera films, which is also where the next one starts from. */
export function useSetPlan(): [SetPlan | null, (plan: SetPlan) => void] {
  const { id: userId, bodyweightKg: profileBodyweightKg } = useAthleteAccount();
  const [last, setLast] = useRecordPreference("lastSet");

  function save({ discipline, weightKg, reps, bodyweightKg }: SetPlan): void {
    setLast({ userId, plan: { discipline, weightKg, reps, bodyweightKg }, profileBodyweightKg });
  }

  if (last?.userId !== userId) return [null, save];
  const weighedSince = last.profileBodyweightKg !== profileBodyweightKg;
  return [weighedSince ? { ...last.plan, bodyweightKg: profileBodyweightKg } : last.plan, save];
}
