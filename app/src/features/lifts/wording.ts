import { DISCIPLINE_NAMES, formatLoad, type NewLift, type Unit } from "@sidejudge/core";

type Claim = Pick<NewLift, "discipline" | "weightKg" | "reps">;

/** As "Squat 200 kg × 3". */
export function liftTitle({ discipline, weightKg, reps }: Claim, unit: Unit): string {
  return `${DISCIPLINE_NAMES[discipline]} ${formatLoad(weightKg, unit)} × ${reps}`;
}

/** Names a lift's video outside the app, by the day on which it was lifted. */
export function liftFileStem(lift: Pick<NewLift, "discipline" | "recordedAt">): string {
  const [day] = lift.recordedAt.split("T");
  return `sidejudge-${lift.discipline}-${day}`;
}
