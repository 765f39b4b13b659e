import { mkdtemp, readdir, rm, stat } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

const PREFIX = "sidejudge-scratch-";
/** Far longer than any job may run. */
const ABANDONED_AFTER_MS = 2 * 3600_000;

/** Runs `work` with an empty local folder that is removed afterwards. */
export async function withScratchDir<T>(work: (dir: string) => Promise<T>): Promise<T> {
  const dir = await mkdtemp(join(tmpdir(), PREFIX));
  try {
    return await work(dir);
  } finally {
    await rm(dir, { recursive: true, force: true });
  }
}

/** Removes what killed workers left on this machine, as far as it is ours to remove. */
export async function sweepScratchDirs(): Promise<void> {
  const names = (await readdir(tmpdir())).filter((name) => name.startsWith(PREFIX));
  await Promise.allSettled(
    names.map(async (name) => {
      const dir = join(tmpdir(), name);
      const idleMs = Date.now() - (await stat(dir)).mtimeMs;
      if (idleMs > ABANDONED_AFTER_MS) await rm(dir, { recursive: true });
    }),
  );
}
