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

/** A plan, with the unit that its weight was typed in where that is not the lifter's own. */
export type TypedPlan = SetPlan & { plateUnit?: Unit };

/** What the set-up starts from: the last set, or only a bodyweight before the first. */
export type PlanSeed = Partial<TypedPlan> & Pick<SetPlan, "bodyweightKg">;

/** The plan as it is typed: the weight in `plateUnit`, and the bodyweight in the lifter's unit. */
export type PlanText = Pick<SetPlan, "discipline"> &
  Record<"weight" | "reps" | "bodyweight", string> & { plateUnit: Unit };

function massText(kilograms: number, unit: Unit): string {
  return String(Number(fromKilograms(kilograms, unit).toFixed(2)));
}

export function planText(seed: PlanSeed, unit: Unit): PlanText {
  const { plateUnit = unit } = seed;
  return {
    discipline: seed.discipline ?? "squat",
    plateUnit,
    weight: seed.weightKg === undefined ? "" : massText(seed.weightKg, plateUnit),
    reps: String(seed.reps ?? 1),
    bodyweight: massText(seed.bodyweightKg, unit),
  };
}

export function planSchema(
  seed: PlanSeed,
  unit: Unit,
  plateUnit: Unit,
): z.ZodType<TypedPlan, PlanText> {
  // Reading a prefilled figure back could move it by a few grams, and so across a class limit.
  const exact = (typedIn: Unit, typedKg: number, seedKg = typedKg): number =>
    massText(typedKg, typedIn) === massText(seedKg, typedIn) ? seedKg : typedKg;

  return z
    .object({
      discipline: z.enum(DISCIPLINES),
      plateUnit: z.literal(plateUnit),
      weight: typedLoad(plateUnit),
      reps: typedNumber("Reps").pipe(repsField),
      bodyweight: typedBodyweight(unit),
    })
    .transform(({ discipline, weight, reps, bodyweight }) => ({
      discipline,
      reps,
      weightKg: exact(plateUnit, weight, seed.weightKg),
      bodyweightKg: exact(unit, bodyweight, seed.bodyweightKg),
      plateUnit: plateUnit === unit ? undefined : plateUnit,
    }));
}
