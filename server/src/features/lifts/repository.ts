import { type LiftStatus, STATUSES_BEFORE } from "@sidejudge/core";
import { and, eq, inArray } from "drizzle-orm";

import { deletedLifts, type LiftRow, lifts, seenVideos } from "../../db/schema/lifts";
import type { Database, Transaction } from "../../db/types";

export type LiftEdit = Partial<Omit<LiftRow, "id" | "userId" | "arrival">>;

/** Whoever may see it. A route reads a lift through `access.ts` instead. */
export async function findLift(db: Database, liftId: string): Promise<LiftRow | undefined> {
  const [lift] = await db.select().from(lifts).where(eq(lifts.id, liftId));
  return lift;
}

export async function lockLift(tx: Transaction, liftId: string): Promise<LiftRow | undefined> {
  const [lift] = await tx.select().from(lifts).where(eq(lifts.id, liftId)).for("no key update");
  return lift;
}

export async function insertLiftOnce(db: Database, lift: typeof lifts.$inferInsert): Promise<void> {
  await db.insert(lifts).values(lift).onConflictDoNothing({ target: lifts.id });
}

export async function editLift(db: Database, liftId: string, edit: LiftEdit): Promise<void> {
  await db.update(lifts).set(edit).where(eq(lifts.id, liftId));
}

/** False where the lift is gone, or the status flow has no such step from where it stands. */
export async function moveStatus(
  db: Database,
  liftId: string,
  status: LiftStatus,
  edit: LiftEdit = {},
): Promise<boolean> {
  const moved = await db
    .update(lifts)
    .set({ status, failure: null, ...edit })
    .where(and(eq(lifts.id, liftId), inArray(lifts.status, STATUSES_BEFORE[status])))
    .returning({ id: lifts.id });
  return moved.length > 0;
}

export async function removeLift(tx: Transaction, liftId: string): Promise<void> {
  await tx.delete(lifts).where(eq(lifts.id, liftId));
  await tx.insert(deletedLifts).values({ id: liftId });
}

export async function wasDeleted(db: Database, liftId: string): Promise<boolean> {
  return (await db.$count(deletedLifts, eq(deletedLifts.id, liftId))) > 0;
}

export function countAnalysing(db: Database, userId: string): Promise<number> {
  return db.$count(lifts, and(eq(lifts.userId, userId), eq(lifts.status, "analysing")));
}

/** Whether a lift with this video stream was ever scored, even one that is now deleted. */
export async function isFingerprintTaken(db: Database, fingerprint: string): Promise<boolean> {
  return (await db.$count(seenVideos, eq(seenVideos.fingerprint, fingerprint))) > 0;
}

export async function takeFingerprint(db: Database, fingerprint: string): Promise<void> {
  await db.insert(seenVideos).values({ fingerprint }).onConflictDoNothing();
}
