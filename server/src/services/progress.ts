import type { Logger } from "pino";

/** A smaller gain is not worth a write. */
const STEP = 0.04;

/**
 * Runs `work`, and writes how far it is, starting with 0. Queries sent at once can overtake each
 * other, so each write waits for the one before it, and all have landed when this settles.
 */
export async function withProgress<T>(
  log: Logger,
  write: (progress: number) => Promise<unknown>,
  work: (onProgress: (share: number) => void) => Promise<T>,
): Promise<T> {
  let reached = 0;
  let written = -Infinity;
  let isOver = false;

  async function catchUp(): Promise<void> {
    if (reached - written < STEP) return;
    written = reached;
    await write(written).catch((err: unknown) => log.warn({ err }, "Could not report progress"));
  }

  let writes = catchUp();
  try {
    return await work((share) => {
      if (isOver) return;
      reached = Math.min(share, 1);
      writes = writes.then(catchUp);
    });
  } finally {
    isOver = true;
    await writes;
  }
}
