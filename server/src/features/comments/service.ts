import { randomUUID } from "node:crypto";

import type { LiftComment, Page } from "@sidejudge/core";

import { lockVisibleComment } from "./access";
import { type CommentQuery, findComments, insertCommentOnce, removeComment } from "./repository";
import type { Context } from "../../context";
import { mapPage } from "../../http/cursor";
import { conflict, forbidden } from "../../http/errors";
import type { Viewer } from "../../http/route";
import { presentAthlete } from "../athletes/presenter";
import { holdVisibleLift, requireVisibleLift } from "../lifts/access";
import { notify } from "../notifications/service";

/** Whether the viewer may see a comment's lift is for the caller to check. */
export async function presentComments(
  ctx: Context,
  viewer: Viewer,
  query: CommentQuery,
): Promise<Page<LiftComment>> {
  return mapPage(await findComments(ctx.db, viewer, query), ({ comment, author }) => ({
    ...comment,
    author: presentAthlete(ctx, viewer, author),
    createdAt: comment.createdAt.toISOString(),
  }));
}

export async function listComments(
  ctx: Context,
  viewer: Viewer,
  liftId: string,
  cursor?: string,
): Promise<Page<LiftComment>> {
  await requireVisibleLift(ctx.db, viewer, liftId);
  return presentComments(ctx, viewer, { liftId, cursor });
}

export async function addComment(
  ctx: Context,
  viewer: Viewer,
  liftId: string,
  { id = randomUUID(), body }: { id?: string; body: string },
): Promise<LiftComment> {
  await ctx.limiter.consume("comment", viewer.id);
  await ctx.db.transaction(async (tx) => {
    const { userId } = await holdVisibleLift(tx, viewer, liftId);
    const comment = { id, liftId, userId: viewer.id, body, createdAt: ctx.now() };
    if (!(await insertCommentOnce(tx, comment))) return;
    await notify(ctx, tx, { type: "comment", userId, actorId: viewer.id, liftId, commentId: id });
  });
  const stored = await presentComments(ctx, viewer, { liftId, authorId: viewer.id, ids: [id] });
  if (stored.items[0]) return stored.items[0];
  // The lift may just have been deleted, and the comment with it.
  await requireVisibleLift(ctx.db, viewer, liftId);
  throw conflict("That id belongs to another comment.");
}

export async function deleteComment(
  ctx: Context,
  viewer: Viewer,
  commentId: string,
): Promise<void> {
  await ctx.db.transaction(async (tx) => {
    const comment = await lockVisibleComment(tx, viewer, commentId);
    if (comment.userId !== viewer.id) throw forbidden("Only a comment's author can delete it.");
    await removeComment(tx, commentId);
  });
}
