import { expect, test } from "vitest";

import { createPostgresDatabase } from "../../test/server/database";
import { runCommand } from "../../test/server/process";
import { queryOnce } from "../../test/services/postgres";
import { dirForFile } from "../../test/services/temporary-dir";

const settings = { DATA_DIR: dirForFile(), SIGNING_SECRET: "s".repeat(32) };
const url = await createPostgresDatabase();

test.each([
  [
    "Cannot use the database at DATABASE_URL: its encoding is LATIN1, and must be UTF8.",
    "create database latin template template0 encoding 'LATIN1' locale 'C'",
    new URL("latin", url).href,
  ],
  [
    "Cannot bring the database up to date: permission denied",
    "create user guest",
    url.replace("postgres@", "guest@"),
  ],
])("an unfit database is refused at start, in one line: %s", async (line, setUp, DATABASE_URL) => {
  await queryOnce(url, setUp);

  const { code, output } = await runCommand(["serve"], { ...settings, DATABASE_URL });

  expect([code, ...output.split("\n")]).toEqual([1, expect.stringContaining(line)]);
});
