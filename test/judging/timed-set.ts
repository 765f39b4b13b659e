import type { Discipline, RepResult } from "@sidejudge/core";
import { speedLoss } from "@sidejudge/judge";

export type Tempo = { descentS: number; pauseS: number; ascentS: number };

export const MAX_PHASE_ERROR_S = 0.15;
export const MAX_SPEED_LOSS_ERROR_POINTS = 5;

/** A triple whose last rep rises half as fast as its first. */
export const TIMED_REPS: Tempo[] = [
  { descentS: 1, pauseS: 0.3, ascentS: 1 },
  { descentS: 2, pauseS: 1.2, ascentS: 1.3 },
  { descentS: 1.4, pauseS: 0, ascentS: 2 },
];

export function phaseErrorsS(discipline: Discipline, reps: RepResult[], tempos: Tempo[]): number[] {
  const startsAtBottom = discipline === "deadlift" || discipline === "ohp";
  return tempos.flatMap((truth, index) =>
    (["descentS", "pauseS", "ascentS"] as const)
      .filter((phase) => !(startsAtBottom && index === 0 && phase === "pauseS"))
      .map((phase) => Math.abs((reps[index]?.timing[phase] ?? Infinity) - truth[phase])),
  );
}

export function speedLossErrorPoints(reps: RepResult[], tempos: Tempo[]): number {
  const ascentsS = tempos.map(({ ascentS }) => ascentS);
  const truth = 1 - Math.min(...ascentsS) / (ascentsS.at(-1) ?? NaN);
  return 100 * Math.abs((speedLoss(reps) ?? Infinity) - truth);
}
