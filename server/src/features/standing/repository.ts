import type { RecordCandidate } from "@sidejudge/core";
import { and, eq, inArray, sql } from "drizzle-orm";

import type { RankedLift } from "./entries";
import { type BoardCount, boardCounts, boardEntries, type BoardEntry } from "../../db/schema/board";
import { lifts } from "../../db/schema/lifts";
import type { Transaction } from "../../db/types";
import { accountStands } from "../athletes/access";
import { SHOWN_TO_ALL } from "../lifts/access";

export type ScoredLift = RankedLift & RecordCandidate & { isPR: boolean; isPublic: boolean };

/** A deleted account has none. */
export function findScoredLifts(tx: Transaction, userId: string): Promise<ScoredLift[]> {
  return tx
    .select({
      id: lifts.id,
      userId: lifts.userId,
      arrival: lifts.arrival,
      discipline: lifts.discipline,
      weightKg: lifts.weightKg,
      reps: lifts.reps,
      bodyweightKg: lifts.bodyweightKg,
      sex: lifts.sex,
      dots: lifts.dots,
      weightClass: lifts.weightClass,
      country: lifts.country,
      townKey: lifts.townKey,
      gymId: lifts.gymId,
      recordedAt: lifts.recordedAt,
      verified: lifts.verified,
      verifiedRevoked: lifts.verifiedRevoked,
      isPR: lifts.isPR,
      isPublic: SHOWN_TO_ALL,
    })
    .from(lifts)
    .where(and(eq(lifts.userId, userId), eq(lifts.status, "scored"), accountStands(lifts.userId)));
}

export async function markRecords(
  tx: Transaction,
  liftIds: string[],
  isPR: boolean,
): Promise<void> {
  if (liftIds.length > 0) await tx.update(lifts).set({ isPR }).where(inArray(lifts.id, liftIds));
}

export function findEntries(tx: Transaction, userId: string): Promise<BoardEntry[]> {
  return tx.select().from(boardEntries).where(eq(boardEntries.userId, userId));
}

export async function replaceEntries(
  tx: Transaction,
  removed: BoardEntry[],
  added: BoardEntry[],
): Promise<void> {
  for (const { userId, liftIds } of removed) {
    await tx
      .delete(boardEntries)
      .where(and(eq(boardEntries.userId, userId), eq(boardEntries.liftIds, liftIds)));
  }
  if (added.length > 0) await tx.insert(boardEntries).values(added);
}

export async function addToCounts(tx: Transaction, changes: BoardCount[]): Promise<void> {
  if (changes.length === 0) return;
  await tx
    .insert(boardCounts)
    .values(changes)
    .onConflictDoUpdate({
      target: [boardCounts.ranking, boardCounts.wholeDots],
      set: { athletes: sql`${boardCounts.athletes} + excluded.athletes` },
    });
}
