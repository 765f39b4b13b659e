import { and, eq, sql } from "drizzle-orm";

import { type GymRow, gyms } from "../../db/schema/users";
import type { Database, Transaction } from "../../db/types";
import { PAGE_FETCH } from "../../http/cursor";

const NAME_AND_PLACE = [gyms.nameKey, gyms.townKey, gyms.country];

export async function findGym(db: Database, id: string): Promise<GymRow | null> {
  const [gym] = await db.select().from(gyms).where(eq(gyms.id, id));
  return gym ?? null;
}

export function listGymsByName(
  db: Database,
  { country, after }: { country?: string | null; after: GymRow | null },
): Promise<GymRow[]> {
  const rest = after && sql`${NAME_AND_PLACE} > ${[after.nameKey, after.townKey, after.country]}`;
  return db
    .select()
    .from(gyms)
    .where(and(country ? eq(gyms.country, country) : undefined, rest ?? undefined))
    .orderBy(...NAME_AND_PLACE)
    .limit(PAGE_FETCH);
}

/** Gives the gym that has this name and place, which is the new one only if there was none. */
export async function insertGymOnce(
  tx: Transaction,
  gym: typeof gyms.$inferInsert,
): Promise<GymRow> {
  const [stored] = await tx
    .insert(gyms)
    .values(gym)
    // An update that changes nothing, since `do nothing` would return no row.
    .onConflictDoUpdate({ target: NAME_AND_PLACE, set: { country: gym.country } })
    .returning();
  return stored!;
}
