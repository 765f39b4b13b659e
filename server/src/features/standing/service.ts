import { isDeepStrictEqual } from "node:util";

import { recordHolders } from "@sidejudge/core";

import { announceChange } from "./announcements";
import { countChanges } from "./counts";
import { boardEntriesOf } from "./entries";
import {
  addToCounts,
  findEntries,
  findScoredLifts,
  markRecords,
  replaceEntries,
  type ScoredLift,
} from "./repository";
import { reportIfSuperhuman } from "./superhuman";
import type { Context } from "../../context";
import type { BoardEntry } from "../../db/schema/board";
import type { LiftRow } from "../../db/schema/lifts";
import type { Transaction } from "../../db/types";
import { lockAthletes } from "../athletes/repository";
import { editLift, findLift, type LiftEdit, lockLift } from "../lifts/repository";

async function refreshRecords(tx: Transaction, scored: ScoredLift[]): Promise<void> {
  const holders = new Set(recordHolders(scored));
  // Losers first: the database allows each record one holder at a time.
  for (const isPR of [false, true]) {
    const stale = scored.filter((lift) => holders.has(lift) === isPR && lift.isPR !== isPR);
    const liftIds = stale.map((lift) => lift.id);
    await markRecords(tx, liftIds, isPR);
  }
}

function without(entries: BoardEntry[], others: BoardEntry[]): BoardEntry[] {
  const byLifts = new Map(others.map((other) => [other.liftIds.join(), other]));
  return entries.filter((entry) => !isDeepStrictEqual(entry, byLifts.get(entry.liftIds.join())));
}

async function refreshBoard(tx: Transaction, userId: string, scored: ScoredLift[]): Promise<void> {
  const stored = await findEntries(tx, userId);
  const due = boardEntriesOf(scored.filter((lift) => lift.isPublic));
  const removed = without(stored, due);
  const added = without(due, stored);
  await replaceEntries(tx, removed, added);
  await addToCounts(tx, countChanges(removed, added));
}

/**
 * The one way to make a change that can move an athlete's records or ranks. It locks the athlete,
 * so call it before locking any of their lifts, and once in a transaction.
 */
export async function changeStanding<Result>(
  tx: Transaction,
  userId: string,
  change: () => Promise<Result>,
): Promise<Result> {
  await lockAthletes(tx, [userId]);
  const result = await change();
  const scored = await findScoredLifts(tx, userId);
  await refreshRecords(tx, scored);
  await refreshBoard(tx, userId, scored);
  return result;
}

/**
 * Edits one lift through `changeStanding`. `decide` sees the lift as it stands under the lock, and
 * gives null to leave it alone. Resolves to whether the lift was edited.
 */
export async function changeLift(
  ctx: Context,
  tx: Transaction,
  liftId: string,
  decide: (lift: LiftRow) => Promise<LiftEdit | null>,
): Promise<boolean> {
  const ownerId = (await findLift(tx, liftId))?.userId;
  if (!ownerId) return false;
  return changeStanding(tx, ownerId, async () => {
    const before = await lockLift(tx, liftId);
    const edit = before && (await decide(before));
    if (!before || !edit) return false;

    const after = { ...before, ...edit };
    const posted = after.status === "scored" && after.visibility !== "private";
    const postedAt = before.postedAt ?? (posted ? ctx.now() : null);
    await editLift(tx, liftId, { ...edit, postedAt });

    await reportIfSuperhuman(ctx, tx, before, after);
    await announceChange(ctx, tx, before, after);
    return true;
  });
}
