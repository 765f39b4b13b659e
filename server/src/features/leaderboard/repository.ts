import type { BoardRow } from "@sidejudge/core";
import { and, desc, eq, gt, gte, lt, type SQL, sql } from "drizzle-orm";

import { boardCounts, boardEntries, type BoardEntry } from "../../db/schema/board";
import { lifts } from "../../db/schema/lifts";
import { users } from "../../db/schema/users";
import type { Database } from "../../db/types";
import { PAGE_FETCH } from "../../http/cursor";
import type { Viewer } from "../../http/route";
import { unblocked } from "../athletes/access";
import { ATHLETE_COLUMNS, type NamedAthlete } from "../athletes/presenter";
import { keepsCounts, type Ranking, rankingKey } from "../standing/scopes";

export type Position = Pick<BoardEntry, "dots" | "seniority">;

export type EntryRow = {
  entry: BoardEntry;
  athlete: NamedAthlete;
  lifts: BoardRow["lifts"];
  unblocked: boolean;
};

const POSITION = sql`(${boardEntries.dots}, ${boardEntries.seniority})`;

const ENTRY_LIFTS = sql<BoardRow["lifts"]>`(
  select json_agg(part order by part.discipline) from (
    select ${lifts.id}, ${lifts.discipline}, ${lifts.weightKg} as "weightKg", ${lifts.reps}
    from ${lifts} where ${lifts.id} = any(${boardEntries.liftIds})
  ) part
)`;

function at({ dots, seniority }: Position): SQL {
  return sql`(${dots}::float8, ${seniority}::bigint)`;
}

function inRanking({ board, scope, values }: Ranking): SQL | undefined {
  return and(
    eq(boardEntries.board, board),
    sql`(${boardEntries.scopes} & ${scope.bit}::bigint) <> 0`,
    ...scope.facets.map((facet) => sql`${boardEntries[facet]} = ${values[facet]}`),
  );
}

function findEntryRows(db: Database, viewer: Viewer, where: SQL | undefined): Promise<EntryRow[]> {
  return db
    .select({
      entry: boardEntries,
      athlete: ATHLETE_COLUMNS,
      lifts: ENTRY_LIFTS,
      unblocked: unblocked(viewer, boardEntries.userId),
    })
    .from(boardEntries)
    .innerJoin(users, eq(users.id, boardEntries.userId))
    .where(where)
    .orderBy(desc(boardEntries.dots), desc(boardEntries.seniority))
    .limit(PAGE_FETCH);
}

export function findRowsBelow(
  db: Database,
  viewer: Viewer,
  ranking: Ranking,
  position: Position | undefined,
): Promise<EntryRow[]> {
  const below = position && sql`${POSITION} < ${at(position)}`;
  return findEntryRows(db, viewer, and(inRanking(ranking), below));
}

export async function findOwnRow(
  db: Database,
  viewer: Viewer,
  ranking: Ranking,
): Promise<EntryRow | undefined> {
  const own = and(inRanking(ranking), eq(boardEntries.userId, viewer.id));
  const [row] = await findEntryRows(db, viewer, own);
  return row;
}

/** On a large board, only rivals on the same whole DOTS point are counted one by one. */
export async function rankAt(db: Database, ranking: Ranking, position: Position): Promise<number> {
  const wholeDots = Math.floor(position.dots);
  const onHigherPoints = db
    .select({ athletes: sql`coalesce(sum(${boardCounts.athletes}), 0)` })
    .from(boardCounts)
    .where(and(eq(boardCounts.ranking, rankingKey(ranking)), gt(boardCounts.wholeDots, wholeDots)));
  // Without both bounds the planner expects half the board, and starts parallel workers for it.
  const onSamePoint = and(
    gte(boardEntries.dots, position.dots),
    lt(boardEntries.dots, wholeDots + 1),
  );
  const uncounted = keepsCounts(ranking.scope) ? onSamePoint : undefined;
  const [ahead] = await db
    .select({ athletes: sql`count(*) + ${onHigherPoints}`.mapWith(Number) })
    .from(boardEntries)
    .where(and(inRanking(ranking), sql`${POSITION} > ${at(position)}`, uncounted));
  return (ahead?.athletes ?? 0) + 1;
}
