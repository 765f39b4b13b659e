import { idField, type Page } from "@sidejudge/core";
import { asc, type Column, desc, type SQL, sql } from "drizzle-orm";
import { z } from "zod";

import { invalid } from "./errors";

export const PAGE_SIZE = 20;

/** One row more than a page holds tells whether another page follows. */
export const PAGE_FETCH = PAGE_SIZE + 1;

export function writeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString("base64url");
}

/** The position that a cursor stands for. No cursor, or an empty one, gives none. */
export function readCursor<T>(cursor: string | undefined, position: z.ZodType<T>): T | undefined {
  if (!cursor) return undefined;
  try {
    return position.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw invalid({ cursor: "That cursor is not one of this list's. Start from the first page." });
  }
}

/** Cuts up to `PAGE_FETCH` rows into a page, and a cursor at its last row. */
export function toPage<Row>(rows: Row[], positionOf: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const last = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  return { items, nextCursor: last === undefined ? null : writeCursor(positionOf(last)) };
}

export function mapPage<Row, Item>(page: Page<Row>, present: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(present), nextCursor: page.nextCursor };
}

// PostgreSQL has no year 0.
const momentSchema = z.tuple([z.iso.datetime().regex(/^(?!0000).{24}$/), idField]);

/**
 * The order of a list by time, and the condition for what follows a cursor at `[time, id]`. The id
 * breaks ties, so that rows of one instant are neither skipped nor repeated.
 */
export function byTime(
  time: Column,
  id: Column,
  cursor: string | undefined,
  first: "newest" | "oldest" = "newest",
): { rest: SQL | undefined; order: SQL[] } {
  const moment = readCursor(cursor, momentSchema);
  const [direction, beyond] = first === "newest" ? [desc, sql`<`] : [asc, sql`>`];
  return {
    rest: moment && sql`(${time}, ${id}) ${beyond} (${moment[0]}::timestamptz, ${moment[1]}::uuid)`,
    order: [direction(time), direction(id)],
  };
}

/** A page of a short list that is read whole each time. */
export function slicePage<Item>(items: Item[], cursor: string | undefined): Page<Item> {
  const start = readCursor(cursor, z.int().min(0)) ?? 0;
  return toPage(items.slice(start), () => start + PAGE_SIZE);
}
