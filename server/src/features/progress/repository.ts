import type { Deduction, Discipline } from "@sidejudge/core";
import { and, desc, eq, gte, type SQL } from "drizzle-orm";

import { type LiftRow, lifts } from "../../db/schema/lifts";
import type { Database } from "../../db/types";

/** Ten sets a week in one discipline for ten years. */
const MOST_POINTS = 5000;

const POINT_COLUMNS = {
  id: lifts.id,
  weightKg: lifts.weightKg,
  reps: lifts.reps,
  dots: lifts.dots,
  formScore: lifts.formScore,
  recordedAt: lifts.recordedAt,
  recordedOffsetMin: lifts.recordedOffsetMin,
};

function scoredBy(userId: string, discipline: Discipline): SQL | undefined {
  return and(
    eq(lifts.userId, userId),
    eq(lifts.discipline, discipline),
    eq(lifts.status, "scored"),
  );
}

export async function findRecordIds(db: Database, userId: string): Promise<string[]> {
  const records = await db
    .select({ id: lifts.id })
    .from(lifts)
    .where(and(eq(lifts.userId, userId), eq(lifts.isPR, true)))
    .orderBy(lifts.discipline, lifts.reps);
  return records.map((record) => record.id);
}

/** Oldest first. */
export async function findHistory(
  db: Database,
  userId: string,
  discipline: Discipline,
): Promise<Pick<LiftRow, keyof typeof POINT_COLUMNS>[]> {
  const latest = await db
    .select(POINT_COLUMNS)
    .from(lifts)
    .where(scoredBy(userId, discipline))
    .orderBy(desc(lifts.recordedAt), desc(lifts.id))
    .limit(MOST_POINTS);
  return latest.reverse();
}

/** One list for each lift. */
export async function findDeductionsSince(
  db: Database,
  userId: string,
  discipline: Discipline,
  since: Date,
): Promise<Deduction[][]> {
  const recent = await db
    .select({ deductions: lifts.deductions })
    .from(lifts)
    .where(and(scoredBy(userId, discipline), gte(lifts.recordedAt, since)))
    .orderBy(lifts.recordedAt);
  return recent.map((lift) => lift.deductions);
}
