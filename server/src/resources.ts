import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { access, constants, mkdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";

import type { Logger } from "pino";

import type { Config } from "./config";
import type { Connection } from "./db/connection";
import { openEmbedded } from "./db/embedded/open";
import { migrateDatabase } from "./db/migrate";
import { openPostgres } from "./db/postgres";
import { OperatorError } from "./operator-error";
import { createSmtpMailer, type Mailer } from "./services/mail";
import { createFolderStorage, writeWhole } from "./services/storage/folder";
import { openS3Storage } from "./services/storage/s3";
import type { Storage } from "./services/storage/storage";

// Each of these opens what the settings name, or else its counterpart in the data folder.

async function readyDataDir({ DATA_DIR }: Config): Promise<string> {
  try {
    await mkdir(DATA_DIR, { recursive: true, mode: 0o700 });
    await access(DATA_DIR, constants.W_OK);
    return DATA_DIR;
  } catch (error) {
    throw OperatorError.from(error, "Cannot write to DATA_DIR");
  }
}

export async function openDatabase(config: Config, log: Logger): Promise<Connection> {
  const connection = config.DATABASE_URL
    ? await openPostgres(config.DATABASE_URL, config.DATABASE_POOL_SIZE, log)
    : await openEmbedded(await readyDataDir(config), log);
  await migrateDatabase(connection.pool).catch((error: Error) => {
    throw OperatorError.from(error.cause ?? error, "Cannot bring the database up to date");
  });
  return connection;
}

export function mediaDir(dataDir: string): string {
  return join(dataDir, "media");
}

export async function openStorage(config: Config): Promise<Storage> {
  if (config.S3_URL) return openS3Storage(config.S3_URL, config);
  return createFolderStorage(mediaDir(await readyDataDir(config)));
}

/** Call this with the database open, so that no other process makes a secret at the same time. */
export async function signingSecret(config: Config): Promise<string> {
  if (config.SIGNING_SECRET) return config.SIGNING_SECRET;
  const file = join(config.DATA_DIR, "secret");
  if (!existsSync(file)) {
    const secret = randomBytes(32).toString("hex");
    await writeWhole(file, (draft) => writeFile(draft, secret, { mode: 0o600 }));
  }
  return (await readFile(file, "utf8")).trim();
}

export function openMailer({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: Config): Mailer | null {
  if (!SMTP_URL) return null;
  const host = PUBLIC_URL ? new URL(PUBLIC_URL).hostname : "localhost";
  return createSmtpMailer({ url: SMTP_URL, from: MAIL_FROM ?? `Sidejudge <no-reply@${host}>` });
}
