import type { Logger } from "pino";

/** Runs a chore again and again, never twice at once. Stopping waits for a run under way. */
export function repeatEvery(
  intervalMs: number,
  log: Logger,
  chore: () => Promise<void>,
): () => Promise<void> {
  let running: Promise<void> | null = null;
  const timer = setInterval(() => {
    running ??= chore()
      .catch((err: unknown) => log.warn({ err }, "A recurring chore failed"))
      .finally(() => (running = null));
  }, intervalMs);

  return async () => {
    clearInterval(timer);
    await running;
  };
}
