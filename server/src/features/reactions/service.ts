import type { ReactionKind } from "@sidejudge/core";

import { insertReaction, removeReaction } from "./repository";
import type { Context } from "../../context";
import type { Viewer } from "../../http/route";
import { holdVisibleLift, requireVisibleLift } from "../lifts/access";
import { notify } from "../notifications/service";

export async function react(
  ctx: Context,
  viewer: Viewer,
  liftId: string,
  kind: ReactionKind,
): Promise<void> {
  await ctx.db.transaction(async (tx) => {
    const { userId } = await holdVisibleLift(tx, viewer, liftId);
    await insertReaction(tx, { liftId, userId: viewer.id, kind, createdAt: ctx.now() });
    await notify(ctx, tx, { type: "reaction", userId, actorId: viewer.id, liftId, reaction: kind });
  });
}

export async function unreact(
  ctx: Context,
  viewer: Viewer,
  liftId: string,
  kind: ReactionKind,
): Promise<void> {
  await requireVisibleLift(ctx.db, viewer, liftId);
  await removeReaction(ctx.db, { liftId, userId: viewer.id, kind });
}
