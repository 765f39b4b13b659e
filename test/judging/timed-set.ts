import type { Discipline, RepResult } from "@sidejudge/core";
import { speedLoss } from "@sidejudge/judge";

/** A triple whose last rep rises half as fast as its first. */
export const TIMED_REPS = [
  { descentS: 1, pauseS: 0.3, ascentS: 1 },
  { descentS: 2, pauseS: 1.2, ascentS: 1.3 },
  { descentS: 1.4, pauseS: 0, ascentS: 2 },
];
const TRUE_SPEED_LOSS = 0.5;

export function phaseErrorsS(discipline: Discipline, reps: RepResult[]): number[] {
  const startsAtBottom = discipline === "deadlift" || discipline === "ohp";
  return TIMED_REPS.flatMap((truth, index) =>
    (["descentS", "pauseS", "ascentS"] as const)
      .filter((phase) => !(startsAtBottom && index === 0 && phase === "pauseS"))
      .map((phase) => Math.abs((reps[index]?.timing[phase] ?? Infinity) - truth[phase])),
  );
}

export function speedLossErrorPoints(reps: RepResult[]): number {
  return 100 * Math.abs((speedLoss(reps) ?? Infinity) - TRUE_SPEED_LOSS);
}
