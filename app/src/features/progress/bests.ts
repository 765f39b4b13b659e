import { type Discipline, LIMITS, type ProgressPoint, recordHolders } from "@sidejudge/core";

export type RepBest = { reps: number; lift: ProgressPoint | undefined };

/** The PR at each rep count, where there is one. */
export function bestsByReps(lifts: readonly ProgressPoint[], discipline: Discipline): RepBest[] {
  const holders = recordHolders(
    lifts.map((lift) => ({ ...lift, discipline, recordedAt: new Date(lift.recordedAt), lift })),
  );
  return Array.from({ length: LIMITS.reps.max }, (_, index) => ({
    reps: index + 1,
    lift: holders.find(({ reps }) => reps === index + 1)?.lift,
  }));
}
