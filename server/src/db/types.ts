import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";

/** What a raw query gives on both drivers. Cast counts to `int`: a `bigint` differs between them. */
interface RowsResult extends PgQueryResultHKT {
  type: { rows: this["row"][] };
}

/** The database or an open transaction, on either driver. */
export type Database = PgDatabase<RowsResult>;

/**
 * While a transaction is open, use only it. The embedded database has one connection, so a query
 * beside the transaction (the limiter's too) would wait for it forever.
 */
export type Transaction = Parameters<Parameters<Database["transaction"]>[0]>[0];
