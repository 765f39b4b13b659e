import { inArray } from "drizzle-orm";

import { deletedLifts } from "../../db/schema/lifts";
import { uploads } from "../../db/schema/uploads";
import type { Database } from "../../db/types";

async function idsIn(
  db: Database,
  table: typeof deletedLifts | typeof uploads,
  ids: string[],
): Promise<string[]> {
  const rows = await db.select({ id: table.id }).from(table).where(inArray(table.id, ids));
  return rows.map(({ id }) => id);
}

/** Known to be deleted, not merely absent: the wrong database must not cost anyone their videos. */
export function deletedLiftsAmong(db: Database, ids: string[]): Promise<string[]> {
  return idsIn(db, deletedLifts, ids);
}

export async function endedUploadsAmong(db: Database, ids: string[]): Promise<string[]> {
  const open = new Set(await idsIn(db, uploads, ids));
  return ids.filter((id) => !open.has(id));
}
