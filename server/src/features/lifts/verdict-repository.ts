import type { Verdict } from "@sidejudge/core";
import { eq, getTableColumns, inArray } from "drizzle-orm";

import type { LiftEdit } from "./repository";
import { feedback, type LiftRow, repResults } from "../../db/schema/lifts";
import type { Database, Transaction } from "../../db/types";

/** By lift id, for those of the lifts that are scored. */
export async function findVerdicts(db: Database, judged: LiftRow[]): Promise<Map<string, Verdict>> {
  const liftIds = judged.map((lift) => lift.id);
  const { liftId: repOf, ...rep } = getTableColumns(repResults);
  const { liftId: lineOf, order, ...line } = getTableColumns(feedback);
  const reps = await db
    .select({ liftId: repOf, rep })
    .from(repResults)
    .where(inArray(repOf, liftIds))
    .orderBy(rep.repIndex);
  const lines = await db
    .select({ liftId: lineOf, line })
    .from(feedback)
    .where(inArray(lineOf, liftIds))
    .orderBy(order);

  const verdicts = new Map<string, Verdict>();
  for (const { id, judgeVersion, formScore, verified, deductions, conditions } of judged) {
    if (judgeVersion === null || formScore === null) continue;
    verdicts.set(id, {
      judgeVersion,
      score: formScore,
      verified,
      reps: reps.filter((row) => row.liftId === id).map((row) => row.rep),
      feedback: lines.filter((row) => row.liftId === id).map((row) => row.line),
      deductions,
      conditions,
    });
  }
  return verdicts;
}

export async function findVerdict(db: Database, lift: LiftRow): Promise<Verdict | undefined> {
  return (await findVerdicts(db, [lift])).get(lift.id);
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
