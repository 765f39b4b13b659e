import type { Discipline } from "./vocabulary";

export type RecordCandidate = {
  id: string;
  discipline: Discipline;
  reps: number;
  weightKg: number;
  recordedAt: Date;
};

/** An equal weight leaves the record with the earlier lift. */
function takesRecordFrom(lift: RecordCandidate, holder: RecordCandidate): boolean {
  const lead =
    lift.weightKg - holder.weightKg || holder.recordedAt.getTime() - lift.recordedAt.getTime();
  return lead === 0 ? lift.id < holder.id : lead > 0;
}

/** Of one athlete's scored lifts, the heaviest for each discipline and rep count. */
export function recordHolders<T extends RecordCandidate>(scoredLifts: readonly T[]): T[] {
  const holders = new Map<string, T>();
  for (const lift of scoredLifts) {
    const event = `${lift.discipline}:${lift.reps}`;
    const holder = holders.get(event);
    if (!holder || takesRecordFrom(lift, holder)) holders.set(event, lift);
  }
  return [...holders.values()];
}
