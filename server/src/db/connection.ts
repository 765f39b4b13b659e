import { drizzle } from "drizzle-orm/node-postgres";
import type { Pool, PoolClient } from "pg";

import { isDeadlock } from "./errors";
import type { Database } from "./types";

const TRANSACTION_TRIES = 4;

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
  db.transaction = async (work, options) => {
    for (let tries = 1; ; tries++) {
      try {
        // Drizzle keeps a client whose `begin` failed, so database restarts would drain the pool.
        return await withClient(pool, (client) => drizzle(client).transaction(work, options));
      } catch (error) {
        if (!isDeadlock(error) || tries === TRANSACTION_TRIES) throw error;
      }
    }
  };
  return { db, pool, close };
}
