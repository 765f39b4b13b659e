import type { ModerationAction, Report } from "@sidejudge/core";

import { presentReports } from "./presenter";
import { closeReports, countReporters, insertReportOnce, type Target } from "./repository";
import type { Context } from "../../context";
import type { Transaction } from "../../db/types";
import { conflict, invalid, notFound } from "../../http/errors";
import type { Viewer } from "../../http/route";
import { lockVisibleComment } from "../comments/access";
import { setCommentHidden } from "../comments/repository";
import { requireVisibleLift } from "../lifts/access";
import { changeLift } from "../standing/service";

const REPORTERS_TO_HIDE = 3;

type Item = { userId: string; hidden: boolean; verified?: boolean };
type Ruling = { hidden: boolean; verifiedRevoked?: true };

/** Locks a lift or a comment that the viewer can see, and applies what `rule` decides about it. */
async function ruleOn(
  ctx: Context,
  viewer: Viewer,
  { targetType, targetId }: Target,
  rule: (tx: Transaction, item: Item) => Promise<Ruling>,
): Promise<void> {
  await ctx.db.transaction(async (tx) => {
    if (targetType === "comment") {
      const { hidden } = await rule(tx, await lockVisibleComment(tx, viewer, targetId));
      return setCommentHidden(tx, targetId, hidden);
    }
    const decide = async () => rule(tx, await requireVisibleLift(tx, viewer, targetId));
    if (!(await changeLift(ctx, tx, targetId, decide))) throw notFound("lift");
  });
}

export async function report(
  ctx: Context,
  viewer: Viewer,
  { reason, ...target }: Target & { reason: string },
): Promise<Report> {
  await ctx.limiter.consume("report", viewer.id);
  // A moderator reports as any athlete would, so what is hidden gathers no new reports.
  await ruleOn(ctx, { id: viewer.id, isModerator: false }, target, async (tx, item) => {
    if (item.userId === viewer.id)
      throw invalid(`You cannot report your own ${target.targetType}.`);
    await insertReportOnce(tx, { ...target, reason, reporterId: viewer.id, createdAt: ctx.now() });
    return { hidden: (await countReporters(tx, target)) >= REPORTERS_TO_HIDE };
  });
  const [filed] = await presentReports(ctx, viewer, { targets: [target], reporterId: viewer.id });
  if (!filed) throw notFound(target.targetType);
  return filed;
}

export function moderate(
  ctx: Context,
  viewer: Viewer,
  { action, ...target }: Target & { action: ModerationAction },
): Promise<void> {
  return ruleOn(ctx, viewer, target, async (tx, item) => {
    const upheld = action === "hide" || action === "revoke";
    const wasReported = await closeReports(tx, target, upheld ? "actioned" : "dismissed");
    // Reports hide an item only until its review, while a moderator's hiding stands.
    const hiddenByModerator = item.hidden && !wasReported;
    switch (action) {
      case "hide":
        return { hidden: true };
      case "restore":
        return { hidden: false };
      case "dismiss":
        return { hidden: hiddenByModerator };
      case "revoke":
        if (!item.verified) throw conflict(`That ${target.targetType} has no badge to revoke.`);
        return { hidden: hiddenByModerator, verifiedRevoked: true };
    }
  });
}
