import { drizzle } from "drizzle-orm/node-postgres";
import type { Pool, PoolClient } from "pg";

import type { Database } from "./types";

/** PostgreSQL and the embedded database are both reached through node-postgres. */
export type Connection = { db: Database; pool: Pool; close(): Promise<void> };

export async function withClient<T>(
  pool: Pool,
  work: (client: PoolClient) => Promise<T>,
): Promise<T> {
  const client = await pool.connect();
  try {
    return await work(client);
  } finally {
    client.release();
  }
}

export function connectionOver(pool: Pool, close: () => Promise<void>): Connection {
  const db: Database = drizzle(pool);
  // Drizzle never gives a client back when `begin` fails, so database restarts would drain the pool.
  db.transaction = (work, options) =>
    withClient(pool, (client) => drizzle(client).transaction(work, options));
  return { db, pool, close };
}
