import { mkdirSync } from "node:fs";
import path from "node:path";

import { lock } from "proper-lockfile";

import { CACHE_DIR } from "./paths";

/** Runs a task once no other process in this checkout runs one of the same name. */
export async function exclusively<T>(name: string, task: () => Promise<T>): Promise<T> {
  mkdirSync(CACHE_DIR, { recursive: true });
  const release = await lock(path.join(CACHE_DIR, name), {
    realpath: false,
    stale: 30_000,
    retries: { forever: true, minTimeout: 100, maxTimeout: 500 },
  });
  return task().finally(release);
}
