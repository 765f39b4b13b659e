import type { Gym, Page, SearchHit } from "@sidejudge/core";
import { eq } from "drizzle-orm";

import {
  type Directory,
  findGymRows,
  findIdsByFragment,
  findIdsByPrefix,
  findNamedAthletes,
} from "./repository";
import { searchKey } from "./terms";
import { prefixesOneSlipFrom } from "./typos";
import type { Context } from "../../context";
import { gyms, users } from "../../db/schema/users";
import type { Database } from "../../db/types";
import { PAGE_SIZE, slicePage } from "../../http/cursor";
import type { Viewer } from "../../http/route";
import { presentAthlete } from "../athletes/presenter";

/** Of athletes, and of gyms. Someone who has not found a name by then types more of it. */
const MOST_HITS = 50;
const HITS_PER_SLIP = 10;
const FRAGMENT = /^[a-z0-9]{3,}$/;

/**
 * The closest names' ids in three tiers: a word starts with the text; it does but for one slip; the
 * text lies inside a word. A tier is looked at only while those before it leave room.
 */
async function findTiers(db: Database, directory: Directory, text: string): Promise<string[][]> {
  const key = searchKey(text);
  const inAll = MOST_HITS;
  const exact = await findIdsByPrefix(db, directory, [key], { perPrefix: MOST_HITS, inAll });
  if (exact.length >= PAGE_SIZE) return [exact];

  const slips = prefixesOneSlipFrom(key);
  const close = await findIdsByPrefix(db, directory, slips, { perPrefix: HITS_PER_SLIP, inAll });
  if (close.length >= HITS_PER_SLIP || !FRAGMENT.test(key)) return [exact, close];

  return [exact, close, await findIdsByFragment(db, directory, key, HITS_PER_SLIP)];
}

/** Each id's distance from the text. Athletes and gyms take turns, so that neither buries the other. */
async function findDistances(
  db: Database,
  directory: Directory,
  text: string,
): Promise<Map<string, number>> {
  const tiers = await findTiers(db, directory, text);
  const ranked = tiers.flatMap((ids, tier) =>
    ids.map((id, place): [string, number] => [id, tier * MOST_HITS + place]),
  );
  // Reversed, so that an id found twice keeps its nearer place.
  return new Map(ranked.reverse());
}

function closestFirst<Hit extends { id: string }>(
  hits: Hit[],
  distances: Map<string, number>,
): Hit[] {
  return hits.toSorted((a, b) => (distances.get(a.id) ?? 0) - (distances.get(b.id) ?? 0));
}

export async function findGyms(
  db: Database,
  { q, country }: { q: string; country?: string | null },
): Promise<Gym[]> {
  const only = country ? eq(gyms.country, country) : undefined;
  const distances = await findDistances(db, { table: gyms, only }, q);
  return closestFirst(await findGymRows(db, [...distances.keys()]), distances);
}

export async function search(
  ctx: Context,
  viewer: Viewer,
  { q, cursor }: { q: string; cursor?: string },
): Promise<Page<SearchHit>> {
  const [toAthletes, toGyms] = await Promise.all([
    findDistances(ctx.db, { table: users }, q),
    findDistances(ctx.db, { table: gyms }, q),
  ]);
  const [athleteRows, gymRows] = await Promise.all([
    findNamedAthletes(ctx.db, viewer, [...toAthletes.keys()]),
    findGymRows(ctx.db, [...toGyms.keys()]),
  ]);
  const hits = [
    ...athleteRows.map((row): SearchHit => ({
      type: "athlete",
      ...presentAthlete(ctx, viewer, row),
    })),
    ...gymRows.map((row): SearchHit => ({ type: "gym", ...row })),
  ];
  return slicePage(closestFirst(hits, new Map([...toAthletes, ...toGyms])), cursor);
}
