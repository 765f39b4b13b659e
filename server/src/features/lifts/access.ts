import { and, eq, type SQL, sql } from "drizzle-orm";

import { type LiftRow, lifts } from "../../db/schema/lifts";
import type { Database, Transaction } from "../../db/types";
import { forbidden, notFound } from "../../http/errors";
import type { Viewer } from "../../http/route";
import { accountStands, followedBy, unblocked } from "../athletes/access";
import { underReviewBy } from "../moderation/access";

const ON_SHOW = sql`${lifts.postedAt} is not null and not ${lifts.hidden}`;
export const SHOWN_TO_ALL = sql<boolean>`(${ON_SHOW} and ${lifts.visibility} = 'public')`;
export const SHOWN_TO_FOLLOWERS = sql`(${ON_SHOW} and ${lifts.visibility} <> 'private')`;

/** The one rule for who sees a lift, and with it its media, comments and reactions. */
export function liftVisibleTo(viewer: Viewer): SQL {
  const inAudience = sql`(
    ${SHOWN_TO_ALL} or (${SHOWN_TO_FOLLOWERS} and ${followedBy(viewer, lifts.userId)})
  )`;
  return sql`(${accountStands(lifts.userId)} and (
    ${lifts.userId} = ${viewer.id}
    or (${inAudience} and ${unblocked(viewer, lifts.userId)})
    or ${underReviewBy(viewer, lifts)}
  ))`;
}

export async function findVisibleLift(
  db: Database,
  viewer: Viewer,
  liftId: string,
): Promise<LiftRow | undefined> {
  const [lift] = await db
    .select()
    .from(lifts)
    .where(and(eq(lifts.id, liftId), liftVisibleTo(viewer)));
  return lift;
}

export async function requireVisibleLift(
  db: Database,
  viewer: Viewer,
  liftId: string,
): Promise<LiftRow> {
  const lift = await findVisibleLift(db, viewer, liftId);
  if (!lift) throw notFound("lift");
  return lift;
}

/** Also keeps the lift from being deleted until the transaction ends, so rows can refer to it. */
export async function holdVisibleLift(
  tx: Transaction,
  viewer: Viewer,
  liftId: string,
): Promise<LiftRow> {
  await tx.select({ id: lifts.id }).from(lifts).where(eq(lifts.id, liftId)).for("key share");
  return requireVisibleLift(tx, viewer, liftId);
}

export async function requireOwnLift(
  db: Database,
  viewer: Viewer,
  liftId: string,
): Promise<LiftRow> {
  const lift = await requireVisibleLift(db, viewer, liftId);
  if (lift.userId !== viewer.id) throw forbidden("Only a lift's owner can do that.");
  return lift;
}
