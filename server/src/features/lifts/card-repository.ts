import type { ReactionKind } from "@sidejudge/core";
import { and, eq, inArray, type SQL, sql } from "drizzle-orm";

import { liftVisibleTo } from "./access";
import { type LiftRow, lifts } from "../../db/schema/lifts";
import { comments, reactions } from "../../db/schema/social";
import { gyms, users } from "../../db/schema/users";
import type { Database } from "../../db/types";
import type { Viewer } from "../../http/route";
import { athleteVisibleTo } from "../athletes/access";
import { ATHLETE_COLUMNS, type NamedAthlete } from "../athletes/presenter";
import { commentVisibleTo } from "../comments/access";

type ReactionTally = { kind: ReactionKind; count: number; own: boolean };

/** A lift with all that its card shows to one viewer. */
export type LiftCard = {
  lift: LiftRow;
  athlete: NamedAthlete;
  gymName: string | null;
  tallies: ReactionTally[];
  commentCount: number;
};

function reactionTallies(viewer: Viewer): SQL<ReactionTally[]> {
  return sql`(
    select coalesce(json_agg(tally), '[]') from (
      select ${reactions.kind}, count(*), bool_or(${reactions.userId} = ${viewer.id}) as own
      from ${reactions}
      where ${reactions.liftId} = ${lifts.id} and ${athleteVisibleTo(viewer, reactions.userId)}
      group by ${reactions.kind}
      order by ${reactions.kind}
    ) tally
  )`;
}

/** Those of the lifts that the viewer may see, in the order of their ids. */
export async function findLiftCards(
  db: Database,
  viewer: Viewer,
  liftIds: string[],
): Promise<LiftCard[]> {
  if (liftIds.length === 0) return [];
  const cards = await db
    .select({
      lift: lifts,
      athlete: ATHLETE_COLUMNS,
      gymName: gyms.name,
      tallies: reactionTallies(viewer),
      commentCount: db.$count(
        comments,
        and(eq(comments.liftId, lifts.id), commentVisibleTo(viewer)),
      ),
    })
    .from(lifts)
    .innerJoin(users, eq(users.id, lifts.userId))
    .leftJoin(gyms, eq(gyms.id, lifts.gymId))
    .where(and(inArray(lifts.id, liftIds), liftVisibleTo(viewer)));
  return cards.sort((a, b) => liftIds.indexOf(a.lift.id) - liftIds.indexOf(b.lift.id));
}
