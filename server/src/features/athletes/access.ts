import { and, type Column, eq, type SQL, sql } from "drizzle-orm";

import { blocks, follows } from "../../db/schema/social";
import { type UserRow, users } from "../../db/schema/users";
import type { Database } from "../../db/types";
import { notFound } from "../../http/errors";
import type { Viewer } from "../../http/route";

export function accountStands(athleteId: Column): SQL {
  return sql`not exists (
    select from ${users} deleted where deleted.id = ${athleteId} and deleted.deleted_at is not null
  )`;
}

/** Neither the viewer nor the athlete has blocked the other. */
export function unblocked(viewer: Pick<Viewer, "id">, athleteId: Column): SQL<boolean> {
  return sql`${athleteId} not in (
    select ${blocks.blockedId} from ${blocks} where ${blocks.blockerId} = ${viewer.id}
    union all
    select ${blocks.blockerId} from ${blocks} where ${blocks.blockedId} = ${viewer.id}
  )`;
}

/** The one rule for who sees an athlete, and with them their follows, reactions and comments. */
export function athleteVisibleTo(viewer: Pick<Viewer, "id">, athleteId: Column): SQL {
  return sql`(${accountStands(athleteId)} and ${unblocked(viewer, athleteId)})`;
}

/** A row of `users` that has a profile: onboarded, and not deleted. */
export const IS_ATHLETE = sql`(${users.onboardedAt} is not null and ${users.deletedAt} is null)`;

export function profileVisibleTo(viewer: Pick<Viewer, "id">): SQL {
  return sql`(${IS_ATHLETE} and ${unblocked(viewer, users.id)})`;
}

export function followedBy(viewer: Pick<Viewer, "id">, athleteId: Column): SQL<boolean> {
  return sql`exists (
    select from ${follows}
    where ${follows.followerId} = ${viewer.id} and ${follows.followeeId} = ${athleteId}
  )`;
}

export async function findVisibleAthlete(
  db: Database,
  viewer: Pick<Viewer, "id">,
  athleteId: string,
): Promise<UserRow | undefined> {
  const [athlete] = await db
    .select()
    .from(users)
    .where(and(eq(users.id, athleteId), profileVisibleTo(viewer)));
  return athlete;
}

export async function requireVisibleAthlete(
  db: Database,
  viewer: Viewer,
  athleteId: string,
): Promise<void> {
  if (!(await findVisibleAthlete(db, viewer, athleteId))) throw notFound("athlete");
}
