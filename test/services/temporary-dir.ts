import { mkdtempSync } from "node:fs";
import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { afterAll } from "vitest";

/** An empty folder that lasts as long as the test file. */
export function dirForFile(): string {
  const dir = mkdtempSync(path.join(tmpdir(), "sidejudge-"));
  afterAll(() => rm(dir, { recursive: true, force: true }));
  return dir;
}
