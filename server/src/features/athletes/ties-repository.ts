import type { Page } from "@sidejudge/core";
import { and, eq } from "drizzle-orm";

import { IS_ATHLETE, profileVisibleTo } from "./access";
import { ATHLETE_COLUMNS, type NamedAthlete } from "./presenter";
import { blocks, follows } from "../../db/schema/social";
import { users } from "../../db/schema/users";
import type { Database } from "../../db/types";
import { byTime, mapPage, PAGE_FETCH, toPage } from "../../http/cursor";
import type { Viewer } from "../../http/route";

/** For each list of athletes, the column that says whose list it is, and the one that is listed. */
const TIES = {
  followers: { table: follows, of: follows.followeeId, listed: follows.followerId },
  following: { table: follows, of: follows.followerId, listed: follows.followeeId },
  blocked: { table: blocks, of: blocks.blockerId, listed: blocks.blockedId },
};
export type Tie = keyof typeof TIES;

export async function findTiedAthletes(
  db: Database,
  viewer: Viewer,
  { tie, athleteId, cursor }: { tie: Tie; athleteId: string; cursor?: string },
): Promise<Page<NamedAthlete>> {
  const { table, of, listed } = TIES[tie];
  const { rest, order } = byTime(table.createdAt, listed, cursor);
  const rows = await db
    .select({ athlete: ATHLETE_COLUMNS, since: table.createdAt })
    .from(table)
    .innerJoin(users, eq(users.id, listed))
    .where(and(eq(of, athleteId), tie === "blocked" ? IS_ATHLETE : profileVisibleTo(viewer), rest))
    .orderBy(...order)
    .limit(PAGE_FETCH);
  const page = toPage(rows, (row) => [row.since, row.athlete.id]);
  return mapPage(page, (row) => row.athlete);
}

export async function insertFollow(
  db: Database,
  follow: typeof follows.$inferInsert,
): Promise<void> {
  await db.insert(follows).values(follow).onConflictDoNothing();
}

export function countFollowees(db: Database, followerId: string): Promise<number> {
  return db.$count(follows, eq(follows.followerId, followerId));
}

export async function removeFollow(
  db: Database,
  followerId: string,
  followeeId: string,
): Promise<void> {
  await db
    .delete(follows)
    .where(and(eq(follows.followerId, followerId), eq(follows.followeeId, followeeId)));
}

export async function insertBlock(db: Database, block: typeof blocks.$inferInsert): Promise<void> {
  await db.insert(blocks).values(block).onConflictDoNothing();
}

export async function removeBlock(
  db: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await db
    .delete(blocks)
    .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
}

export async function athleteExists(db: Database, athleteId: string): Promise<boolean> {
  return (await db.$count(users, and(eq(users.id, athleteId), IS_ATHLETE))) > 0;
}
