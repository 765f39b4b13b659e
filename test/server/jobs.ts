import { sql } from "drizzle-orm";

import type { Context } from "../../server/src/context";
import { JOBS } from "../../server/src/jobs";
import { eventually } from "../services/processes";

/** Waits until no job is left, running those that are delayed or awaiting a retry at once. */
export async function finishJobs({ db }: Context): Promise<void> {
  await eventually(async () => {
    await db.execute(sql`
      select pg_notify('jobs:insert', '') from graphile_worker.reschedule_jobs(
        array(select id from graphile_worker.jobs where run_at > now()), run_at => now()
      )`);
    return (await db.execute(sql`select 1 from graphile_worker.jobs`)).rows.length === 0;
  });
}

export async function runRecurringJobs(ctx: Context): Promise<void> {
  const run = { attempt: 1, signal: new AbortController().signal };
  for (const job of JOBS) if (job.cron) await job.handle(ctx, {}, run);
  await finishJobs(ctx);
}
