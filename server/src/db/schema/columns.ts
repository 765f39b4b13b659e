import { type PgTimestampBuilderInitial, timestamp } from "drizzle-orm/pg-core";

/** Kept to the millisecond, so that a time survives a trip through a `Date` or a cursor. */
export function instant<Name extends string>(name: Name): PgTimestampBuilderInitial<Name> {
  return timestamp(name, { withTimezone: true, precision: 3 });
}
