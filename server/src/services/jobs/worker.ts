import { Logger, parseCronItems, run, type Runner, type Task } from "graphile-worker";
import type { Pool } from "pg";

import type { Context } from "../../context";
import { repeatEvery } from "../repeat";
import { sweepScratchDirs } from "../scratch";
import type { Job } from "./job";
import type { Lane } from "./queue";
import { recordHeartbeats, recoverJobs, WATCH_EVERY_MS } from "./watchdog";

/** On shutdown, a job that is not done by then is aborted and left to another worker. */
const FINISH_WITHIN_MS = 8000;

export type Worker = {
  /** Settles when a lane has ended, whether asked to or not. */
  ended: Promise<void>;
  stop(): Promise<void>;
};

function taskFor(ctx: Context, { name, handle }: Job, running: Set<string>): Task {
  return async (payload, { job: { id, attempts: attempt }, abortSignal: signal }) => {
    const log = ctx.log.child({ job: name, payload, attempt });
    const startedMs = performance.now();
    running.add(id);
    try {
      await handle({ ...ctx, log }, payload, { attempt, signal });
      log.info({ tookMs: Math.round(performance.now() - startedMs) }, "Finished a job");
    } catch (err) {
      log.error({ err }, "A job failed and will run again");
      // The queue stores and logs this message, and the original may hold a query's parameters.
      throw new Error("See the log.");
    } finally {
      running.delete(id);
    }
  };
}

function startLane(
  ctx: Context,
  pool: Pool,
  { jobs, concurrency, running }: { jobs: Job[]; concurrency: number; running: Set<string> },
): Promise<Runner> {
  const recurring = jobs.flatMap(({ name, cron }) =>
    cron ? [{ task: name, match: cron, options: { jobKey: name } }] : [],
  );
  return run({
    pgPool: pool,
    concurrency,
    taskList: Object.fromEntries(jobs.map((job) => [job.name, taskFor(ctx, job, running)])),
    parsedCronItems: parseCronItems(recurring),
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: FINISH_WITHIN_MS,
    // Only with batching does the queue retry writing an outcome while the database is away.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message, about) => {
      if (level === "error" && !about?.failure) ctx.log.warn(message);
    }),
  });
}

export async function startWorker(ctx: Context, pool: Pool, allJobs: Job[]): Promise<Worker> {
  const running = new Set<string>();
  const atOnce: Record<Lane, number> = {
    analysis: ctx.config.ANALYSIS_THREADS,
    render: 1,
    chores: 2,
  };
  const lanes: Runner[] = [];
  for (const [lane, concurrency] of Object.entries(atOnce)) {
    const jobs = allJobs.filter((job) => job.lane === lane);
    lanes.push(await startLane(ctx, pool, { jobs, concurrency, running }));
  }

  const stopWatching = repeatEvery(WATCH_EVERY_MS, ctx.log, async () => {
    await recordHeartbeats(ctx.db, [...running]);
    await recoverJobs(ctx.db);
  });

  // Not a recurring job, since each machine has leftovers of its own.
  const stopSweeping = repeatEvery(3600_000, ctx.log, sweepScratchDirs);

  return {
    ended: Promise.race(lanes.map((lane) => lane.promise)),
    async stop() {
      await Promise.allSettled(lanes.map((lane) => lane.stop()));
      await Promise.all([stopWatching(), stopSweeping()]);
    },
  };
}
