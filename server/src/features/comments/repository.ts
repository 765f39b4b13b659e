import type { Page } from "@sidejudge/core";
import { and, eq, inArray } from "drizzle-orm";

import { commentVisibleTo } from "./access";
import { type CommentRow, comments } from "../../db/schema/social";
import { users } from "../../db/schema/users";
import type { Database } from "../../db/types";
import { byTime, PAGE_FETCH, toPage } from "../../http/cursor";
import type { Viewer } from "../../http/route";
import { ATHLETE_COLUMNS, type NamedAthlete } from "../athletes/presenter";

export type SignedComment = { comment: CommentRow; author: NamedAthlete };

/** At least one of the first three. */
export type CommentQuery = { liftId?: string; authorId?: string; ids?: string[]; cursor?: string };

/** Whether the viewer may see a comment's lift is for the caller to check. */
export async function findComments(
  db: Database,
  viewer: Viewer,
  { liftId, authorId, ids, cursor }: CommentQuery,
): Promise<Page<SignedComment>> {
  const { rest, order } = byTime(comments.createdAt, comments.id, cursor);
  const chosen = and(
    liftId ? eq(comments.liftId, liftId) : undefined,
    authorId ? eq(comments.userId, authorId) : undefined,
    ids && inArray(comments.id, ids),
  );
  const rows = await db
    .select({ comment: comments, author: ATHLETE_COLUMNS })
    .from(comments)
    .innerJoin(users, eq(users.id, comments.userId))
    .where(and(chosen, commentVisibleTo(viewer), rest))
    .orderBy(...order)
    .limit(PAGE_FETCH);
  return toPage(rows, ({ comment }) => [comment.createdAt, comment.id]);
}

/** False where a comment already has the id. */
export async function insertCommentOnce(
  db: Database,
  comment: typeof comments.$inferInsert,
): Promise<boolean> {
  const inserted = await db
    .insert(comments)
    .values(comment)
    .onConflictDoNothing()
    .returning({ id: comments.id });
  return inserted.length > 0;
}

export async function setCommentHidden(
  db: Database,
  commentId: string,
  hidden: boolean,
): Promise<void> {
  await db.update(comments).set({ hidden }).where(eq(comments.id, commentId));
}

export async function removeComment(db: Database, commentId: string): Promise<void> {
  await db.delete(comments).where(eq(comments.id, commentId));
}
