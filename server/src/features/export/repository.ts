import type { Page, ReactionKind } from "@sidejudge/core";
import { and, eq, sql } from "drizzle-orm";

import { reactions } from "../../db/schema/social";
import type { Database } from "../../db/types";
import { byTime, PAGE_FETCH, toPage } from "../../http/cursor";

/** Kinds left on one lift in one instant share a row, since a cursor could not tell them apart. */
export async function findReactionsBy(
  db: Database,
  userId: string,
  cursor?: string,
): Promise<Page<{ liftId: string; kinds: ReactionKind[]; createdAt: Date }>> {
  const { liftId, kind, createdAt } = reactions;
  const { rest, order } = byTime(createdAt, liftId, cursor);
  const rows = await db
    .select({ liftId, kinds: sql<ReactionKind[]>`json_agg(${kind} order by ${kind})`, createdAt })
    .from(reactions)
    .where(and(eq(reactions.userId, userId), rest))
    .groupBy(createdAt, liftId)
    .orderBy(...order)
    .limit(PAGE_FETCH);
  return toPage(rows, (row) => [row.createdAt, row.liftId]);
}
