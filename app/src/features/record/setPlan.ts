import {
  DISCIPLINES,
  fromKilograms,
  type NewLift,
  repsField,
  typedBodyweight,
  typedLoad,
  typedNumber,
  type Unit,
} from "@sidejudge/core";
import { z } from "zod";

/** What the lifter says of a set before filming it. */
export type SetPlan = Pick<NewLift, "discipline" | "weightKg" | "reps" | "bodyweightKg">;

/** What the set-up starts from: the last set, or only a bodyweight before the first. */
export type PlanSeed = Partial<SetPlan> & Pick<SetPlan, "bodyweightKg">;

/** The plan as it is typed, in the lifter's unit. */
export type PlanText = Pick<SetPlan, "discipline"> &
  Record<"weight" | "reps" | "bodyweight", string>;

function massText(kilograms: number, unit: Unit): string {
  return String(Number(fromKilograms(kilograms, unit).toFixed(2)));
}

export function planText(seed: PlanSeed, unit: Unit): PlanText {
  return {
    discipline: seed.discipline ?? "squat",
    weight: seed.weightKg === undefined ? "" : massText(seed.weightKg, unit),
    reps: String(seed.reps ?? 1),
    bodyweight: massText(seed.bodyweightKg, unit),
  };
}

export function planSchema(seed: PlanSeed, unit: Unit): z.ZodType<SetPlan, PlanText> {
  // Reading a prefilled figure back could move it by a few grams, and so across a class limit.
  const exact = (typedKg: number, seedKg = typedKg): number =>
    massText(typedKg, unit) === massText(seedKg, unit) ? seedKg : typedKg;

  return z
    .object({
      discipline: z.enum(DISCIPLINES),
      weight: typedLoad(unit),
      reps: typedNumber("Reps").pipe(repsField),
      bodyweight: typedBodyweight(unit),
    })
    .transform(({ discipline, weight, reps, bodyweight }) => ({
      discipline,
      reps,
      weightKg: exact(weight, seed.weightKg),
      bodyweightKg: exact(bodyweight, seed.bodyweightKg),
    }));
}
