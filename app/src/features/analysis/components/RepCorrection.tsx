import { type Lift, LIMITS } from "@sidejudge/core";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { useUpdateLift } from "@/features/lifts/hooks/useUpdateLift";
import { countOf } from "@/lib/format";

import { Remark } from "./Remark";

/** Offers the number of reps that the judge found, where the lifter logged another. */
export function RepCorrection({ lift }: { lift: Lift }): ReactElement | null {
  const { mutate, isPending } = useUpdateLift(lift.id);
  const found = lift.verdict?.reps.length ?? 0;
  const fewer = found < lift.reps;
  const mostAllowed = lift.postedAt ? lift.reps : LIMITS.reps.max;
  if (found === lift.reps || found < LIMITS.reps.min || found > mostAllowed) return null;

  const consequence = fewer
    ? "The badge needs every logged rep on video."
    : "Records are kept for each number of reps.";
  return (
    <Remark
      icon="repeat"
      tone={fewer ? "amber" : "muted"}
      title={`The judge found ${countOf(found, "rep")}`}
      text={`You logged ${lift.reps}. ${consequence}`}
    >
      <Button
        variant="outline"
        label={`Correct to ${countOf(found, "rep")}`}
        busy={isPending}
        onPress={() => mutate({ reps: found })}
      />
    </Remark>
  );
}
