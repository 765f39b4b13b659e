import { type SQL, sql } from "drizzle-orm";

import { lifts } from "../../db/schema/lifts";
import { reports } from "../../db/schema/reports";
import type { comments } from "../../db/schema/social";
import type { Viewer } from "../../http/route";

/** All that a moderator sees beyond other athletes: an item while it is reported or hidden. */
export function underReviewBy(viewer: Viewer, items: typeof lifts | typeof comments): SQL {
  if (!viewer.isModerator) return sql`false`;
  const targetId = items === lifts ? reports.liftId : reports.commentId;
  return sql`(${items.hidden} or exists (
    select from ${reports} where ${targetId} = ${items.id} and ${reports.status} = 'open'
  ))`;
}
