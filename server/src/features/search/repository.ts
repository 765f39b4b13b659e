import { and, eq, inArray, like, type SQL, sql } from "drizzle-orm";

import { termsOf } from "./terms";
import { searchTerms } from "../../db/schema/search";
import { type GymRow, gyms, users } from "../../db/schema/users";
import type { Database } from "../../db/types";
import type { Viewer } from "../../http/route";
import { profileVisibleTo } from "../athletes/access";
import { ATHLETE_COLUMNS, type NamedAthlete } from "../athletes/presenter";

/** The names to look among: those of a table's rows, or of some of them. */
export type Directory = { table: typeof users | typeof gyms; only?: SQL };

function ownerOfTerm({ table }: Directory): typeof searchTerms.userId | typeof searchTerms.gymId {
  return table === users ? searchTerms.userId : searchTerms.gymId;
}

/** Call this in the transaction that saves an athlete's or a gym's name. */
export async function indexName(
  db: Database,
  owner: { userId: string } | { gymId: string },
  name: string,
): Promise<void> {
  const owned =
    "userId" in owner ? eq(searchTerms.userId, owner.userId) : eq(searchTerms.gymId, owner.gymId);
  await db.delete(searchTerms).where(owned);
  await db.insert(searchTerms).values(termsOf(name).map((term) => ({ ...term, ...owner })));
}

/** One short index scan for each prefix, however many names there are. Shortest match first. */
export async function findIdsByPrefix(
  db: Database,
  directory: Directory,
  prefixes: string[],
  limits: { perPrefix: number; inAll: number },
): Promise<string[]> {
  const { table, only } = directory;
  const { term, word } = searchTerms;
  const owner = ownerOfTerm(directory);
  // `is true` has the ids read once. As a join, they would be read again for every prefix.
  const listed = only
    ? sql`(${owner} in (select ${table.id} from ${table} where ${only})) is true`
    : sql`true`;
  const { rows } = await db.execute<{ id: string }>(sql`
    select hit.id
    from unnest(${sql.param(prefixes)}::text[]) as typed (prefix)
    cross join lateral (
      select ${owner} as id, ${term}, ${word} from ${searchTerms}
      where ${owner} is not null and ${listed}
        and ${term} >= prefix and ${term} < prefix || chr(1114111)
      order by ${term}, ${word}, ${owner}
      limit ${limits.perPrefix}
    ) hit
    order by length(hit.term), hit.word, hit.term, hit.id
    limit ${limits.inAll}`);
  return rows.map((row) => row.id);
}

/** The fragment must be at least three plain letters or digits, or the trigram index is no help. */
export async function findIdsByFragment(
  db: Database,
  { table, only }: Directory,
  fragment: string,
  limit: number,
): Promise<string[]> {
  const rows = await db
    .select({ id: table.id })
    .from(table)
    .where(and(like(table.nameKey, `%${fragment}%`), only))
    .limit(limit);
  return rows.map((row) => row.id);
}

export function findNamedAthletes(
  db: Database,
  viewer: Viewer,
  ids: string[],
): Promise<NamedAthlete[]> {
  return db
    .select(ATHLETE_COLUMNS)
    .from(users)
    .where(and(inArray(users.id, ids), profileVisibleTo(viewer)));
}

export function findGymRows(db: Database, ids: string[]): Promise<GymRow[]> {
  return db.select().from(gyms).where(inArray(gyms.id, ids));
}
