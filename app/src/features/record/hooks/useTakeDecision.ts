import { useMutation } from "@tanstack/react-query";

import { useTakeActions } from "@/features/queue/hooks/useTakeActions";
import { useTake } from "@/features/queue/hooks/useTakes";

import { useSetPlan } from "./useSetPlan";

export type Decision = "submit" | "discard";

/** `decision` is the one under way or carried out; a failed one can be made again. */
export function useTakeDecision(
  liftId: string,
  onDecided: (decision: Decision) => void,
): { decide: (decision: Decision) => void; decision: Decision | null } {
  const takes = useTakeActions();
  const take = useTake(liftId);
  const [, savePlan] = useSetPlan();
  const { mutate, variables, isError } = useMutation({
    networkMode: "always",
    mutationFn(decision: Decision) {
      // A retake is of this take's set, even if others were set up since.
      if (decision === "discard" && take) savePlan(take.lift);
      return takes[decision](liftId);
    },
  });
  return {
    decide: (decision) => mutate(decision, { onSuccess: () => onDecided(decision) }),
    decision: isError ? null : (variables ?? null),
  };
}
