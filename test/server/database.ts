import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { readMigrationFiles } from "drizzle-orm/migrator";
import type { Logger } from "pino";

import { CACHE_DIR } from "../../dev/paths";
import manifest from "../../package.json" with { type: "json" };
import type { Connection } from "../../server/src/db/connection";
import { startPglite } from "../../server/src/db/embedded/open";
import { connectTo } from "../../server/src/db/embedded/pool";
import { migrateDatabase } from "../../server/src/db/migrate";
import { openPostgres } from "../../server/src/db/postgres";
import { MIGRATIONS_DIR } from "../../server/src/paths";
import { writeWhole } from "../../server/src/services/storage/folder";
import { createDatabase } from "../services/postgres";

export const ON_POSTGRES = process.env.TEST_DATABASE === "postgres";

/** Creating and migrating a database takes seconds, so it is done once and kept as a file. */
async function migratedImage(): Promise<Blob> {
  const recipe = [readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR }), manifest.dependencies];
  const name = createHash("sha256").update(JSON.stringify(recipe)).digest("hex");
  const file = path.join(CACHE_DIR, "pglite", `${name}.tar`);
  if (!existsSync(file)) {
    const pglite = await startPglite({});
    const connection = connectTo(pglite);
    await migrateDatabase(connection.pool);
    await pglite.exec("checkpoint");
    const image = Buffer.from(await (await pglite.dumpDataDir("none")).arrayBuffer());
    await writeWhole(file, (draft) => writeFile(draft, image));
    await connection.close();
  }
  return new Blob([await readFile(file)]);
}

async function emptyTables({ pool }: Connection): Promise<void> {
  const { rows } = await pool.query(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname in ('public', 'graphile_worker') and tablename <> 'migrations'`);
  await pool.query(`truncate ${rows.map(({ name }) => name).join()} restart identity`);
}

const returned: Connection[] = [];

/** Even loading one takes a second, so closing it only empties it for the next test. */
async function borrowMemoryDatabase(): Promise<Connection> {
  const connection =
    returned.pop() ?? connectTo(await startPglite({ loadDataDir: await migratedImage() }));
  return {
    ...connection,
    async close() {
      await emptyTables(connection);
      returned.push(connection);
    },
  };
}

/** An empty database on the server that the `postgres` test project starts. */
export function createPostgresDatabase(): Promise<string> {
  const url = process.env.TEST_POSTGRES_URL;
  if (!url) throw new Error("Name this file *.postgres.test.ts, so that PostgreSQL is started.");
  return createDatabase(url);
}

/** A database with no schema: in memory, or on PostgreSQL in the project of that name. */
export async function openBareDatabase(log: Logger): Promise<Connection> {
  return ON_POSTGRES
    ? openPostgres(await createPostgresDatabase(), 16, log)
    : connectTo(await startPglite({}));
}

/** The same with today's schema. */
export async function openTestDatabase(log: Logger): Promise<Connection> {
  if (!ON_POSTGRES) return borrowMemoryDatabase();
  const connection = await openBareDatabase(log);
  await migrateDatabase(connection.pool);
  return connection;
}
