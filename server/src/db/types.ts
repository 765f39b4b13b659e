import type { NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";

/** The database or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

/**
 * While a transaction is open, use only it. The embedded database has one connection, so a query
 * beside the transaction (the limiter's too) would wait for it in vain.
 *
 * Lock an account before its lifts, and either before the rows that belong to it. A cascade or a
 * write to many rows keeps no order and can still deadlock. The transaction then runs again, so it
 * must change nothing outside the database.
 */
export type Transaction = Parameters<Parameters<Database["transaction"]>[0]>[0];
