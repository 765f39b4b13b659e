import { type Gym, idField, matchKey, type Page } from "@sidejudge/core";

import { findGym, insertGymOnce, listGymsByName } from "./repository";
import type { Context } from "../../context";
import { readCursor, slicePage, toPage } from "../../http/cursor";
import { invalid, notFound } from "../../http/errors";
import { indexName } from "../search/repository";
import { findGyms } from "../search/service";

type GymQuery = { q?: string | null; country?: string | null; cursor?: string };

/** The closest matches first, or with nothing to match, all by name. */
export async function listGyms(
  { db }: Context,
  { q, country, cursor }: GymQuery,
): Promise<Page<Gym>> {
  if (q) return slicePage(await findGyms(db, { q, country }), cursor);
  const afterId = readCursor(cursor, idField);
  const after = afterId ? await findGym(db, afterId) : null;
  return toPage(await listGymsByName(db, { country, after }), (gym) => gym.id);
}

export async function readGym({ db }: Context, id: string): Promise<Gym> {
  const gym = await findGym(db, id);
  if (!gym) throw notFound("gym");
  return gym;
}

/** Refuses the `gymId` of a profile or a lift where it names no gym. */
export async function checkGymId({ db }: Context, gymId?: string | null): Promise<void> {
  if (gymId && !(await findGym(db, gymId))) throw invalid({ gymId: "That gym was not found." });
}

export async function createGym(
  ctx: Context,
  createdBy: string,
  given: Omit<Gym, "id">,
): Promise<Gym> {
  await ctx.limiter.consume("gym", createdBy);
  const keys = { nameKey: matchKey(given.name), townKey: matchKey(given.town) };
  return ctx.db.transaction(async (tx) => {
    const gym = await insertGymOnce(tx, { ...given, ...keys, createdBy, createdAt: ctx.now() });
    await indexName(tx, { gymId: gym.id }, gym.name);
    return gym;
  });
}
