import type { Notice, NotificationType, Page } from "@sidejudge/core";
import { and, eq, inArray, not, type SQL, sql } from "drizzle-orm";

import { lifts } from "../../db/schema/lifts";
import { notifications } from "../../db/schema/notifications";
import { comments } from "../../db/schema/social";
import { users } from "../../db/schema/users";
import type { Database, Transaction } from "../../db/types";
import { byTime, PAGE_FETCH, toPage } from "../../http/cursor";
import { athleteVisibleTo } from "../athletes/access";
import { ATHLETE_COLUMNS, type NamedAthlete } from "../athletes/presenter";

const MOST_COUNTED = 100;

export type NoticeRow = Omit<Notice, "actor" | "createdAt"> & {
  actor: NamedAthlete | null;
  createdAt: Date;
};

/** A notification is about the user's own lift, so only its actor or comment can be out of sight. */
function inInboxOf(userId: string): SQL {
  const { actorId, commentId } = notifications;
  return sql`(
    ${notifications.userId} = ${userId}
    and (${actorId} is null or ${athleteVisibleTo({ id: userId }, actorId)})
    and not exists (select from ${comments} where ${comments.id} = ${commentId} and ${comments.hidden})
  )`;
}

export async function findNotices(
  db: Database,
  userId: string,
  { cursor, id }: { cursor?: string; id?: string },
): Promise<Page<NoticeRow>> {
  const { rest, order } = byTime(notifications.createdAt, notifications.id, cursor);
  const rows = await db
    .select({
      id: notifications.id,
      type: notifications.type,
      refId: notifications.refId,
      read: notifications.read,
      createdAt: notifications.createdAt,
      reaction: notifications.reaction,
      actor: ATHLETE_COLUMNS,
      lift: {
        discipline: lifts.discipline,
        weightKg: lifts.weightKg,
        status: lifts.status,
        formScore: lifts.formScore,
        verified: lifts.verified,
        verifiedRevoked: lifts.verifiedRevoked,
      },
      commentBody: comments.body,
    })
    .from(notifications)
    .leftJoin(users, eq(users.id, notifications.actorId))
    .leftJoin(lifts, eq(lifts.id, notifications.liftId))
    .leftJoin(comments, eq(comments.id, notifications.commentId))
    .where(and(inInboxOf(userId), id ? eq(notifications.id, id) : rest))
    .orderBy(...order)
    .limit(PAGE_FETCH);
  return toPage(rows, (row) => [row.createdAt, row.id]);
}

/** Gives no id for a follow or a reaction that the user has already been told of. */
export async function insertNotificationOnce(
  db: Database,
  notification: typeof notifications.$inferInsert,
): Promise<string | undefined> {
  const [inserted] = await db
    .insert(notifications)
    .values(notification)
    .onConflictDoNothing()
    .returning({ id: notifications.id });
  return inserted?.id;
}

export async function removeNotifications(
  db: Database,
  liftId: string,
  type: NotificationType,
): Promise<void> {
  await db
    .delete(notifications)
    .where(and(eq(notifications.liftId, liftId), eq(notifications.type, type)));
}

export function countUnreadAlerts(db: Database, userId: string): Promise<number> {
  const alerts = sql`${notifications.type}::text not in (
    select unnest(${users.mutedAlerts}) from ${users} where ${users.id} = ${userId}
  )`;
  const unread = db
    .select({ id: notifications.id })
    .from(notifications)
    .where(and(inInboxOf(userId), not(notifications.read), alerts))
    .limit(MOST_COUNTED);
  return db.$count(unread.as("unread"));
}

/** Without ids, all of the user's. */
export async function setRead(tx: Transaction, userId: string, ids?: string[]): Promise<void> {
  const chosen = ids && inArray(notifications.id, ids);
  await tx
    .update(notifications)
    .set({ read: true })
    .where(and(eq(notifications.userId, userId), not(notifications.read), chosen));
}
