import { once } from "node:events";

import type { Pool } from "pg";

import type { Config } from "../config";
import { type Context, createContext } from "../context";
import { JOBS } from "../jobs";
import { openDatabase, openMailer, openStorage, signingSecret } from "../resources";
import { startWorker } from "../services/jobs/worker";
import { createVideoJudge } from "../services/judging";
import { createLogger } from "../services/log";
import { requireFfmpeg } from "../services/video";

const STOP_WITHIN_MS = 20_000;

type Service = { stop(): Promise<void> | void };
export type StartService = (ctx: Context, pool: Pool) => Promise<Service>;

export const startJobs: StartService = async (ctx, pool) => {
  await requireFfmpeg();
  return startWorker(ctx, pool, JOBS);
};

function stopRequested(): Promise<unknown> {
  const request = new AbortController();
  // These stay on, since npm passes on a Ctrl-C that the terminal has already delivered.
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => request.abort());
  return once(request.signal, "abort");
}

/** Opens what the settings name, runs the services on it, and winds all down on a signal. */
export async function runUntilStopped(config: Config, starters: StartService[]): Promise<void> {
  const log = createLogger(config.LOG_LEVEL);
  const storage = await openStorage(config);
  const connection = await openDatabase(config, log);
  const ctx = await createContext(connection, await signingSecret(config), {
    config,
    storage,
    log,
    mailer: openMailer(config),
    judge: createVideoJudge({ threads: config.ANALYSIS_THREADS }),
    now: () => new Date(),
  });

  const stopping = stopRequested();
  const services: Service[] = [];
  try {
    for (const start of starters) services.push(await start(ctx, connection.pool));
    await stopping;
  } finally {
    setTimeout(() => process.exit(1), STOP_WITHIN_MS).unref();
    await Promise.all(services.map((service) => service.stop()));
    await ctx.judge.close();
    await connection.close();
  }
  log.info("Stopped");
}
