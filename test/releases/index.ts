// Each folder here holds what one release stored, and is never edited:
//   rows.sql       its database's rows and waiting jobs
//   media/         its files, under their keys
//   answers.jsonl  what it answered to the user in release.json, as [path, body] without URL tokens
//   take.json      a record of a device's queue
import { readdirSync, readFileSync } from "node:fs";
import { cp, readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runMigrations } from "graphile-worker";
import type { Logger } from "pino";

import { inProject } from "../../dev/paths";
import type { Connection } from "../../server/src/db/connection";
import { migrateDatabase } from "../../server/src/db/migrate";
import { MIGRATIONS_DIR } from "../../server/src/paths";
import { withScratchDir } from "../../server/src/services/scratch";
import type { ServerData } from "../server";
import { openBareDatabase } from "../server/database";
import { createMemoryStorage } from "../server/memory-storage";

type Release = {
  version: string;
  storedAt: string;
  /** The major version of the PostgreSQL inside its PGlite. */
  embeddedPostgres: number;
  /** The SHA-256 of each of its migrations. */
  migrations: string[];
  secret: string;
  credentials: { email: string; password: string };
  refreshToken: string;
  media: Map<string, Buffer>;
  read(name: string): string;
};

function filesIn(dir: string): Map<string, Buffer> {
  const files = readdirSync(dir, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => path.join(parentPath, name));
  return new Map(files.map((file) => [path.relative(dir, file), readFileSync(file)]));
}

function readRelease(version: string): Release {
  const dir = inProject("test/releases", version);
  const read = (name: string) => readFileSync(path.join(dir, name), "utf8");
  const media = filesIn(path.join(dir, "media"));
  return { ...JSON.parse(read("release.json")), version, media, read };
}

export const RELEASES = readdirSync(inProject("test/releases"), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => readRelease(name));

async function applyFirstMigrations({ db, pool }: Connection, count: number): Promise<void> {
  await withScratchDir(async (migrationsFolder) => {
    await cp(MIGRATIONS_DIR, migrationsFolder, { recursive: true });
    const file = path.join(migrationsFolder, "meta/_journal.json");
    const journal = JSON.parse(await readFile(file, "utf8"));
    await writeFile(file, JSON.stringify({ ...journal, entries: journal.entries.slice(0, count) }));
    await migrate(db, { migrationsFolder });
  });
  await runMigrations({ pgPool: pool });
}

/** The release's data in its own schema, then migrated as at a start of today's server. */
export async function openUpgradedData(release: Release, log: Logger): Promise<ServerData> {
  const connection = await openBareDatabase(log);
  await applyFirstMigrations(connection, release.migrations.length);
  // Users and gyms refer to each other, so the rows go in with foreign keys unchecked.
  await connection.db.transaction(async (tx) => {
    await tx.execute("set local session_replication_role = replica");
    await tx.execute(release.read("rows.sql"));
  });
  await migrateDatabase(connection.pool);

  const storage = Object.assign(createMemoryStorage(), { files: new Map(release.media) });
  return { connection, storage, secret: release.secret };
}
