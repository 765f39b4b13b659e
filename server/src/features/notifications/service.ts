import type { Notice, Page, ReactionKind } from "@sidejudge/core";

import {
  countUnreadAlerts,
  findNotices,
  insertNotificationOnce,
  type NoticeRow,
  removeNotifications,
  setRead,
} from "./repository";
import type { Context } from "../../context";
import type { Transaction } from "../../db/types";
import { mapPage } from "../../http/cursor";
import { publishEvent } from "../../services/events";
import { presentAthlete } from "../athletes/presenter";

type News = { userId: string } & (
  | { type: "follow"; actorId: string }
  | { type: "reaction"; actorId: string; liftId: string; reaction: ReactionKind }
  | { type: "comment"; actorId: string; liftId: string; commentId: string }
  | { type: "analysis" | "verification"; liftId: string }
);

function presentNotice(ctx: Context, userId: string, row: NoticeRow): Notice {
  return {
    ...row,
    actor: row.actor && presentAthlete(ctx, { id: userId }, row.actor),
    createdAt: row.createdAt.toISOString(),
  };
}

/** Stores a notification and sends it to the user's sockets. No one is told of their own act. */
export async function notify(ctx: Context, tx: Transaction, news: News): Promise<void> {
  const { userId } = news;
  if ("actorId" in news && news.actorId === userId) return;
  // These show the lift as it is now, so an older one would only repeat the new one.
  if (!("actorId" in news)) await removeNotifications(tx, news.liftId, news.type);

  const id = await insertNotificationOnce(tx, { ...news, createdAt: ctx.now() });
  const [row] = id ? (await findNotices(tx, userId, { id })).items : [];
  if (!row) return;
  const notification = presentNotice(ctx, userId, row);
  await publishEvent(tx, userId, { type: "notification.new", notification });
}

export async function listNotifications(
  ctx: Context,
  userId: string,
  cursor?: string,
): Promise<Page<Notice>> {
  const page = await findNotices(ctx.db, userId, { cursor });
  return mapPage(page, (row) => presentNotice(ctx, userId, row));
}

export async function countUnread(ctx: Context, userId: string): Promise<{ unread: number }> {
  return { unread: await countUnreadAlerts(ctx.db, userId) };
}

export async function markRead(
  ctx: Context,
  userId: string,
  ids?: string[],
): Promise<{ unread: number }> {
  await ctx.db.transaction((tx) => setRead(tx, userId, ids));
  return countUnread(ctx, userId);
}
