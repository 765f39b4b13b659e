import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type UseFormReturn } from "react-hook-form";

import { useAthleteAccount } from "@/features/account/hooks/useAccount";

import { planSchema, type PlanText, planText, type TypedPlan } from "../setPlan";
import { useSetPlan } from "./useSetPlan";

export type PlanControl = UseFormReturn<PlanText, unknown, TypedPlan>["control"];

export function usePlanForm(onPlanned: () => void): {
  control: PlanControl;
  submit: () => Promise<void>;
} {
  const { unit, bodyweightKg } = useAthleteAccount();
  const [lastPlan, savePlan, plateUnit] = useSetPlan();
  const seed = { bodyweightKg, ...lastPlan, plateUnit };
  const { control, handleSubmit } = useForm<PlanText, unknown, TypedPlan>({
    values: planText(seed, unit),
    resolver: (typed, ...rest) =>
      zodResolver(planSchema(seed, unit, typed.plateUnit))(typed, ...rest),
  });
  const submit = handleSubmit((plan) => {
    savePlan(plan);
    onPlanned();
  });
  return { control, submit };
}
