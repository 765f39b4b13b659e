import type { Feedback, Verdict } from "@sidejudge/core";
import { eq, getTableColumns } from "drizzle-orm";

import { feedback, type LiftRow, repResults } from "../../db/schema/lifts";
import type { Database, Transaction } from "../../db/types";
import type { LiftEdit } from "./repository";

export function findFeedback(db: Database, liftId: string): Promise<Feedback[]> {
  return db
    .select({ severity: feedback.severity, text: feedback.text })
    .from(feedback)
    .where(eq(feedback.liftId, liftId))
    .orderBy(feedback.order);
}

export async function findVerdict(db: Database, lift: LiftRow): Promise<Verdict | null> {
  const { judgeVersion, formScore, verified, deductions, conditions } = lift;
  if (judgeVersion === null || formScore === null) return null;
  const { liftId, ...repColumns } = getTableColumns(repResults);
  const reps = await db
    .select(repColumns)
    .from(repResults)
    .where(eq(liftId, lift.id))
    .orderBy(repResults.repIndex);
  const lines = await findFeedback(db, lift.id);
  return {
    judgeVersion,
    score: formScore,
    verified,
    reps,
    feedback: lines,
    deductions,
    conditions,
  };
}

/** Replaces the lift's reps and feedback, and gives the rest of the verdict as an edit of the lift. */
export async function storeVerdict(
  tx: Transaction,
  liftId: string,
  verdict: Verdict,
): Promise<LiftEdit> {
  const reps = verdict.reps.map((rep) => ({ ...rep, liftId }));
  await tx.delete(repResults).where(eq(repResults.liftId, liftId));
  if (reps.length > 0) await tx.insert(repResults).values(reps);

  const lines = verdict.feedback.map((line, order) => ({ ...line, liftId, order }));
  await tx.delete(feedback).where(eq(feedback.liftId, liftId));
  if (lines.length > 0) await tx.insert(feedback).values(lines);

  const { judgeVersion, score, verified, deductions, conditions } = verdict;
  return { judgeVersion, formScore: score, verified, deductions, conditions };
}
