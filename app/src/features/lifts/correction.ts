import {
  type LiftChanges,
  type LiftSummary,
  RAISED_AFTER_POSTING,
  raisedFields,
  repsField,
  shownLoad,
  typedLoad,
  typedNumber,
  type Unit,
} from "@sidejudge/core";
import { z } from "zod";

type Logged = Pick<LiftSummary, "weightKg" | "reps" | "postedAt">;

/** The fields are named as the API names them, but `weightKg` is typed in the lifter's unit. */
type TypedClaim = { weightKg: string; reps: string };

export function typedClaim(lift: Logged, unit: Unit): TypedClaim {
  return { weightKg: String(shownLoad(lift.weightKg, unit)), reps: String(lift.reps) };
}

/** Reads a correction. A weight left as it was shown keeps its exact value, not the rounded one. */
export function correctionSchema(lift: Logged, unit: Unit): z.ZodType<LiftChanges, TypedClaim> {
  const asShown = typedClaim(lift, unit).weightKg;
  const weightKg = z
    .string()
    .transform((text) => (text.trim() === asShown ? null : text))
    .pipe(typedLoad(unit).nullable())
    .transform((typedKg) => typedKg ?? lift.weightKg);
  return z
    .object({ weightKg, reps: typedNumber("Reps").pipe(repsField) })
    .superRefine((claim, context) => {
      for (const field of lift.postedAt ? raisedFields(lift, claim) : []) {
        context.addIssue({ code: "custom", path: [field], message: RAISED_AFTER_POSTING });
      }
    });
}
