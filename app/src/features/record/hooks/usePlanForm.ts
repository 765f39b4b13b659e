import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type UseFormReturn } from "react-hook-form";

import { useAthleteAccount } from "@/features/account/hooks/useAccount";

import { planSchema, type PlanText, planText, type SetPlan } from "../setPlan";
import { useSetPlan } from "./useSetPlan";

export type PlanControl = UseFormReturn<PlanText, unknown, SetPlan>["control"];

export function usePlanForm(onPlanned: () => void): {
  control: PlanControl;
  submit: () => Promise<void>;
} {
  const { unit, bodyweightKg } = useAthleteAccount();
  const [lastPlan, savePlan] = useSetPlan();
  const seed = lastPlan ?? { bodyweightKg };
  const { control, handleSubmit } = useForm({
    values: planText(seed, unit),
    resolver: zodResolver(planSchema(seed, unit)),
  });
  const submit = handleSubmit((plan) => {
    savePlan(plan);
    onPlanned();
  });
  return { control, submit };
}
