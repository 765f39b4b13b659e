import { and, eq, or, type SQL, sql } from "drizzle-orm";

import { lifts } from "../../db/schema/lifts";
import { type CommentRow, comments } from "../../db/schema/social";
import type { Transaction } from "../../db/types";
import { notFound } from "../../http/errors";
import type { Viewer } from "../../http/route";
import { accountStands, unblocked } from "../athletes/access";
import { liftVisibleTo } from "../lifts/access";
import { underReviewBy } from "../moderation/access";

/** Which of a lift's comments a viewer sees. */
export function commentVisibleTo(viewer: Viewer): SQL {
  return sql`(${accountStands(comments.userId)} and (
    ${comments.userId} = ${viewer.id}
    or (not ${comments.hidden} and ${unblocked(viewer, comments.userId)})
    or ${underReviewBy(viewer, comments)}
  ))`;
}

/** Its author, and a moderator who is reviewing it, reach a comment even without its lift. */
export async function lockVisibleComment(
  tx: Transaction,
  viewer: Viewer,
  commentId: string,
): Promise<CommentRow> {
  const inReach = or(
    liftVisibleTo(viewer),
    eq(comments.userId, viewer.id),
    underReviewBy(viewer, comments),
  );
  const [found] = await tx
    .select({ comment: comments })
    .from(comments)
    .innerJoin(lifts, eq(lifts.id, comments.liftId))
    .where(and(eq(comments.id, commentId), commentVisibleTo(viewer), inReach))
    .for("no key update", { of: comments });
  if (!found) throw notFound("comment");
  return found.comment;
}
