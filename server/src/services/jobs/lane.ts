import { Logger, parseCronItems, run, type Runner, type Task } from "graphile-worker";
import type { Pool } from "pg";

import type { Context } from "../../context";
import { repeatEvery } from "../repeat";
import type { Job } from "./job";

/** On shutdown, a job that is not done by then is aborted and left to another worker. */
const FINISH_WITHIN_MS = 8000;
const REVIVE_EVERY_MS = 2000;

type LanePlan = {
  jobs: Job[];
  concurrency: number;
  /** Kept filled with the ids of the jobs under way. */
  running: Set<string>;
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
      if (signal.aborted) log.info("Handed a job back to the queue");
      else log.error({ err }, "A job failed and will run again");
      // The queue stores and logs this message, and the original may hold a query's parameters.
      throw new Error("See the log.");
    } finally {
      running.delete(id);
    }
  };
}

async function startRunner(ctx: Context, pool: Pool, plan: LanePlan): Promise<Runner> {
  const { jobs, concurrency, running } = plan;
  const recurring = jobs.flatMap(({ name, cron }) =>
    cron ? [{ task: name, match: cron, options: { jobKey: name } }] : [],
  );
  const runner = await run({
    pgPool: pool,
    concurrency,
    taskList: Object.fromEntries(jobs.map((job) => [job.name, taskFor(ctx, job, running)])),
    parsedCronItems: parseCronItems(recurring),
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: FINISH_WITHIN_MS,
    // Unbatched, an outcome that cannot be written would end the process instead of the runner.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message, about) => {
      if (level === "error" && !about?.failure) ctx.log.warn(message);
    }),
  });
  // A runner whose very first look for a job fails repeats that failure for good.
  const giveUp = (): void => void runner.kill();
  const trust = (): void => void runner.events.off("worker:getJob:error", giveUp);
  runner.events
    .once("worker:getJob:error", giveUp)
    .once("worker:getJob:empty", trust)
    .once("job:start", trust);
  return runner;
}

/** Runs one lane's jobs until the returned function is called. */
export async function startLane(
  ctx: Context,
  pool: Pool,
  plan: LanePlan,
): Promise<() => Promise<void>> {
  let runner: Runner | null = null;

  // A runner ends itself when a job finishes while the database is away.
  async function revive(): Promise<void> {
    if (runner) return;
    runner = await startRunner(ctx, pool, plan);
    void Promise.allSettled([runner.promise]).then(() => (runner = null));
  }

  await revive();
  const stopReviving = repeatEvery(REVIVE_EVERY_MS, ctx.log, revive);
  return async () => {
    await stopReviving();
    await runner?.stop();
  };
}
