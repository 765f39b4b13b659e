import type { Unit } from "@sidejudge/core";

import { useAthleteAccount } from "@/features/account/hooks/useAccount";

import type { SetPlan, TypedPlan } from "../setPlan";
import { useRecordPreference } from "./useRecordPreference";

/** The set that the camera films, which is also where the next one starts from. */
export function useSetPlan(): [
  plan: SetPlan | null,
  save: (plan: TypedPlan) => void,
  plateUnit?: Unit,
] {
  const { id: userId, bodyweightKg: profileBodyweightKg } = useAthleteAccount();
  const [last, setLast] = useRecordPreference("lastSet");

  function save({ discipline, weightKg, reps, bodyweightKg, plateUnit }: TypedPlan): void {
    const plan = { discipline, weightKg, reps, bodyweightKg };
    setLast({ userId, plan, profileBodyweightKg, plateUnit });
  }

  if (last?.userId !== userId) return [null, save];
  const weighedSince = last.profileBodyweightKg !== profileBodyweightKg;
  const plan = weighedSince ? { ...last.plan, bodyweightKg: profileBodyweightKg } : last.plan;
  return [plan, save, last.plateUnit];
}
