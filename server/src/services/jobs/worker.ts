import type { Pool } from "pg";

import type { Context } from "../../context";
import { repeatEvery } from "../repeat";
import { sweepScratchDirs } from "../scratch";
import type { Job } from "./job";
import { startLane } from "./lane";
import type { Lane } from "./queue";
import { recordHeartbeats, recoverJobs, WATCH_EVERY_MS } from "./watchdog";

const SWEEP_EVERY_MS = 3600_000;

export async function startWorker(
  ctx: Context,
  pool: Pool,
  allJobs: Job[],
): Promise<{ stop(): Promise<void> }> {
  const { config, db, log } = ctx;
  const running = new Set<string>();
  const stops = [
    repeatEvery(WATCH_EVERY_MS, log, async () => {
      await recordHeartbeats(db, [...running]);
      await recoverJobs(db);
    }),
    // Not a recurring job, since each machine has leftovers of its own.
    repeatEvery(SWEEP_EVERY_MS, log, sweepScratchDirs),
  ];

  const atOnce: Record<Lane, number> = { analysis: config.ANALYSIS_THREADS, render: 1, chores: 2 };
  for (const [lane, concurrency] of Object.entries(atOnce)) {
    const jobs = allJobs.filter((job) => job.lane === lane);
    stops.push(await startLane(ctx, pool, { jobs, concurrency, running }));
  }

  return {
    async stop() {
      await Promise.allSettled(stops.map((stop) => stop()));
    },
  };
}
