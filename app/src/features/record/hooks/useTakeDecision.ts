import { useMutation } from "@tanstack/react-query";

import { useTakeActions } from "@/features/queue/hooks/useTakeActions";
import { useTake } from "@/features/queue/hooks/useTakes";

import { useSetPlan } from "./useSetPlan";

export type Decision = "submit" | "retake" | "delete";

/** `decision` is the one under way or carried out; a failed one can be made again. */
export function useTakeDecision(
  liftId: string,
  onDecided: (decision: Decision) => void,
): { decide: (decision: Decision) => void; decision: Decision | null } {
  const takes = useTakeActions();
  const take = useTake(liftId);
  const [, savePlan, plateUnit] = useSetPlan();
  const { mutate, variables, isError } = useMutation({
    networkMode: "always",
    mutationFn(decision: Decision) {
      // A retake is of this take's set, even if others were set up since.
      if (decision === "retake" && take) savePlan({ ...take.lift, plateUnit });
      return decision === "submit" ? takes.submit(liftId) : takes.discard(liftId);
    },
  });
  return {
    decide: (decision) => mutate(decision, { onSuccess: () => onDecided(decision) }),
    decision: isError ? null : (variables ?? null),
  };
}
