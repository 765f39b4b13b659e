import {
  type BoardFilter,
  type BoardRow,
  CLASSES_BY_SEX,
  matchKey,
  type Page,
} from "@sidejudge/core";
import { z } from "zod";

import { type EntryRow, findOwnRow, findRowsBelow, type Position, rankAt } from "./repository";
import type { Context } from "../../context";
import { readCursor, toPage } from "../../http/cursor";
import type { Viewer } from "../../http/route";
import { presentAthlete } from "../athletes/presenter";
import { type Ranking, rankingOf } from "../standing/scopes";

const positionSchema = z.object({ dots: z.number(), seniority: z.int() });

/** Null for a class of the other sex category, in which no one can stand. */
function rankingFor(filter: BoardFilter): Ranking | null {
  const { sex = null, class: weightClass = null, country = null, town, gym: gymId = null } = filter;
  if (sex && weightClass && !CLASSES_BY_SEX[sex].some((name) => name === weightClass)) return null;
  const values = { sex, weightClass, country, townKey: town ? matchKey(town) : null, gymId };
  return rankingOf(filter.discipline, filter.verifiedOnly, values);
}

function presentRow(ctx: Context, viewer: Viewer, row: EntryRow, rank: number): BoardRow {
  const { weightKg, bodyweightKg, sex, weightClass, dots, verified } = row.entry;
  const athlete = presentAthlete(ctx, viewer, row.athlete);
  return {
    rank,
    athlete,
    weightKg,
    bodyweightKg,
    sex,
    weightClass,
    dots,
    verified,
    lifts: row.lifts,
  };
}

/** A blocked athlete's row is left out but keeps its rank, so that ranks are the same for all. */
async function readPage(
  ctx: Context,
  viewer: Viewer,
  ranking: Ranking,
  after: Position | undefined,
): Promise<Page<BoardRow>> {
  const { items, nextCursor } = toPage(
    await findRowsBelow(ctx.db, viewer, ranking, after),
    ({ entry }): Position => ({ dots: entry.dots, seniority: entry.seniority }),
  );
  const firstRank = after && items[0] ? await rankAt(ctx.db, ranking, items[0].entry) : 1;
  const shown = items.flatMap((row, index) =>
    row.unblocked ? [presentRow(ctx, viewer, row, firstRank + index)] : [],
  );
  return { items: shown, nextCursor };
}

async function readOwnRow(
  ctx: Context,
  viewer: Viewer,
  ranking: Ranking,
): Promise<BoardRow | null> {
  const row = await findOwnRow(ctx.db, viewer, ranking);
  return row ? presentRow(ctx, viewer, row, await rankAt(ctx.db, ranking, row.entry)) : null;
}

export async function readLeaderboard(
  ctx: Context,
  viewer: Viewer,
  query: BoardFilter & { cursor?: string },
): Promise<Page<BoardRow> & { own: BoardRow | null }> {
  const after = readCursor(query.cursor, positionSchema);
  const ranking = rankingFor(query);
  if (!ranking) return { items: [], nextCursor: null, own: null };
  const [page, own] = await Promise.all([
    readPage(ctx, viewer, ranking, after),
    readOwnRow(ctx, viewer, ranking),
  ]);
  return { ...page, own };
}
