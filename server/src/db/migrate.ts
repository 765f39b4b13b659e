import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runMigrations } from "graphile-worker";
import type { Pool } from "pg";

import { MIGRATIONS_DIR } from "../paths";
import { withClient } from "./connection";

const LOCK = "hashtext('sidejudge migrations')";

/** Brings the schema up to date. Processes that start together take turns. */
export async function migrateDatabase(pool: Pool): Promise<void> {
  await withClient(pool, async (client) => {
    await client.query(`select pg_advisory_lock(${LOCK})`);
    try {
      await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
    } finally {
      await client.query(`select pg_advisory_unlock(${LOCK})`);
    }
  });
  // The job queue guards its own migrations.
  await runMigrations({ pgPool: pool });
}
