import type { ModerationCase, ModerationList, Page, ReportTarget } from "@sidejudge/core";

import { presentReports } from "./presenter";
import { findHiddenItems, findReportedItems } from "./queue-repository";
import type { Target } from "./repository";
import type { Context } from "../../context";
import type { Viewer } from "../../http/route";
import { presentComments } from "../comments/service";
import { presentSummaries } from "../lifts/presenter";

const ITEMS_IN = { open: findReportedItems, hidden: findHiddenItems };

function idsOf(targets: Target[], type: ReportTarget): string[] {
  return targets.filter((target) => target.targetType === type).map((target) => target.targetId);
}

/** A comment's case also carries the lift that it is on, where the moderator may see that. */
export async function listCases(
  ctx: Context,
  viewer: Viewer,
  { list, cursor }: { list: ModerationList; cursor?: string },
): Promise<Page<ModerationCase>> {
  const { items: targets, nextCursor } = await ITEMS_IN[list](ctx.db, cursor);
  const { items: comments } = await presentComments(ctx, viewer, {
    ids: idsOf(targets, "comment"),
  });
  const liftIds = [...idsOf(targets, "lift"), ...comments.map((comment) => comment.liftId)];
  const lifts = await presentSummaries(ctx, viewer, liftIds);
  const reports = await presentReports(ctx, viewer, { targets });

  const cases = targets.map(({ targetType, targetId }): ModerationCase => {
    const onComment = targetType === "comment";
    const comment = comments.find(({ id }) => onComment && id === targetId) ?? null;
    const liftId = onComment ? comment?.liftId : targetId;
    return {
      targetType,
      targetId,
      comment,
      lift: lifts.find(({ id }) => id === liftId) ?? null,
      reports: reports.filter(
        (each) => each.targetType === targetType && each.targetId === targetId,
      ),
    };
  });
  // What a deleted account left behind is out of everyone's sight until it is purged.
  return { items: cases.filter(({ lift, comment }) => lift ?? comment), nextCursor };
}
