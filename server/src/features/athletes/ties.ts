import type { AthleteSummary, Page } from "@sidejudge/core";

import { requireVisibleAthlete } from "./access";
import { presentAthlete } from "./presenter";
import { lockAthletes } from "./repository";
import {
  athleteExists,
  countFollowees,
  findTiedAthletes,
  insertBlock,
  insertFollow,
  removeBlock,
  removeFollow,
  type Tie,
} from "./ties-repository";
import type { Context } from "../../context";
import { mapPage } from "../../http/cursor";
import { invalid, notFound } from "../../http/errors";
import type { Viewer } from "../../http/route";
import { notify } from "../notifications/service";

/** The followed feed reads from every followee, so their number needs a ceiling. */
const MOST_FOLLOWEES = 5000;

export async function listTies(
  ctx: Context,
  viewer: Viewer,
  list: { tie: Tie; athleteId: string; cursor?: string },
): Promise<Page<AthleteSummary>> {
  if (list.athleteId !== viewer.id) await requireVisibleAthlete(ctx.db, viewer, list.athleteId);
  const page = await findTiedAthletes(ctx.db, viewer, list);
  return mapPage(page, (athlete) => presentAthlete(ctx, viewer, athlete));
}

export async function follow(ctx: Context, viewer: Viewer, athleteId: string): Promise<void> {
  if (athleteId === viewer.id) throw invalid("You cannot follow yourself.");
  await ctx.db.transaction(async (tx) => {
    // A follow and a block take turns, so that no follow outlives a block.
    await lockAthletes(tx, [viewer.id, athleteId]);
    await requireVisibleAthlete(tx, viewer, athleteId);
    await insertFollow(tx, { followerId: viewer.id, followeeId: athleteId, createdAt: ctx.now() });
    if ((await countFollowees(tx, viewer.id)) > MOST_FOLLOWEES) {
      throw invalid(`You can follow at most ${MOST_FOLLOWEES} athletes.`);
    }
    await notify(ctx, tx, { type: "follow", userId: athleteId, actorId: viewer.id });
  });
}

export function unfollow(ctx: Context, viewer: Viewer, athleteId: string): Promise<void> {
  return removeFollow(ctx.db, viewer.id, athleteId);
}

/** Someone who is blocked can block back, so that theirs stands if the other's is lifted. */
export async function block(ctx: Context, viewer: Viewer, athleteId: string): Promise<void> {
  if (athleteId === viewer.id) throw invalid("You cannot block yourself.");
  await ctx.db.transaction(async (tx) => {
    await lockAthletes(tx, [viewer.id, athleteId]);
    if (!(await athleteExists(tx, athleteId))) throw notFound("athlete");
    await insertBlock(tx, { blockerId: viewer.id, blockedId: athleteId, createdAt: ctx.now() });
    await removeFollow(tx, viewer.id, athleteId);
    await removeFollow(tx, athleteId, viewer.id);
  });
}

export function unblock(ctx: Context, viewer: Viewer, athleteId: string): Promise<void> {
  return removeBlock(ctx.db, viewer.id, athleteId);
}
