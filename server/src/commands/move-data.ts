import { existsSync } from "node:fs";
import { readdir } from "node:fs/promises";
import { join, relative, sep } from "node:path";

import { readConfig } from "../config";
import { copyRows } from "../db/copy";
import { requireEmbeddedDatabase } from "../db/embedded/open";
import { users } from "../db/schema/users";
import { OperatorError } from "../operator-error";
import { mediaDir, openDatabase, openStorage } from "../resources";
import { copyJobs } from "../services/jobs/queue";
import { createLogger } from "../services/log";
import type { Storage } from "../services/storage/storage";

async function copyFiles(dir: string, storage: Storage): Promise<number> {
  const entries = existsSync(dir)
    ? await readdir(dir, { recursive: true, withFileTypes: true })
    : [];
  const files = entries
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name));
  for (const file of files) await storage.putFile(relative(dir, file).replaceAll(sep, "/"), file);
  return files.length;
}

/** Copies all or nothing into the database, and leaves the data folder as it is. */
export async function runMoveData(): Promise<void> {
  const config = readConfig(process.env);
  const { DATA_DIR, DATABASE_URL, S3_URL } = config;
  if (!DATABASE_URL) throw new OperatorError("Set DATABASE_URL to the database to move to.");
  requireEmbeddedDatabase(DATA_DIR);

  const log = createLogger(config.LOG_LEVEL);
  const target = await openDatabase(config, log);
  if ((await target.db.$count(users)) > 0) {
    throw new OperatorError(
      "The database at DATABASE_URL already has accounts. Name an empty one.",
    );
  }
  const source = await openDatabase({ ...config, DATABASE_URL: undefined }, log);
  if (S3_URL) {
    const count = await copyFiles(mediaDir(DATA_DIR), await openStorage(config));
    console.log(`Files copied to the store: ${count}`);
  }
  await source.db.transaction((from) =>
    target.db.transaction(async (to) => {
      await copyRows(from, to);
      await copyJobs(from, to);
    }),
  );
  await target.db.execute("analyze");
  console.log(`Accounts copied to PostgreSQL: ${await target.db.$count(users)}`);
  await Promise.all([source.close(), target.close()]);
}
