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
import type { Transaction } from "../../db/types";
import { readCursor, toPage } from "../../http/cursor";
import type { Viewer } from "../../http/route";
import { presentAthlete } from "../athletes/presenter";
import { type Ranking, rankingOf } from "../standing/scopes";

const positionSchema = z.object({ dots: z.number(), seniority: z.int() });

/** Rows and ranks are read apart, and must agree though a lift is scored in between. */
const ONE_SNAPSHOT = { isolationLevel: "repeatable read", accessMode: "read only" } as const;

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
  tx: Transaction,
  viewer: Viewer,
  ranking: Ranking,
  after: Position | undefined,
): Promise<Page<BoardRow>> {
  const { items, nextCursor } = toPage(
    await findRowsBelow(tx, viewer, ranking, after),
    ({ entry }): Position => ({ dots: entry.dots, seniority: entry.seniority }),
  );
  const firstRank = after && items[0] ? await rankAt(tx, ranking, items[0].entry) : 1;
  const shown = items.flatMap((row, index) =>
    row.unblocked ? [presentRow(ctx, viewer, row, firstRank + index)] : [],
  );
  return { items: shown, nextCursor };
}

async function readOwnRow(
  ctx: Context,
  tx: Transaction,
  viewer: Viewer,
  ranking: Ranking,
): Promise<BoardRow | null> {
  const row = await findOwnRow(tx, viewer, ranking);
  return row ? presentRow(ctx, viewer, row, await rankAt(tx, ranking, row.entry)) : null;
}

export async function readLeaderboard(
  ctx: Context,
  viewer: Viewer,
  query: BoardFilter & { cursor?: string },
): Promise<Page<BoardRow> & { own: BoardRow | null }> {
  const after = readCursor(query.cursor, positionSchema);
  const ranking = rankingFor(query);
  if (!ranking) return { items: [], nextCursor: null, own: null };
  return ctx.db.transaction(async (tx) => {
    const page = await readPage(ctx, tx, viewer, ranking, after);
    return { ...page, own: await readOwnRow(ctx, tx, viewer, ranking) };
  }, ONE_SNAPSHOT);
}
