import { lt, sql } from "drizzle-orm";

import { jobHeartbeats } from "../../db/schema/operations";
import type { Database } from "../../db/types";

export const WATCH_EVERY_MS = 5000;

const SILENCE_BEGAN = sql`now() - interval '30 seconds'`;
const LATEST_RETRY = sql`now() + interval '15 seconds'`;

export async function recordHeartbeats(db: Database, jobIds: string[]): Promise<void> {
  if (jobIds.length === 0) return;
  await db
    .insert(jobHeartbeats)
    .values(jobIds.map((jobId) => ({ jobId })))
    .onConflictDoUpdate({ target: jobHeartbeats.jobId, set: { seenAt: sql`now()` } });
}

/**
 * Left alone, graphile-worker keeps a killed worker's job locked for four hours, and waits up to
 * six between tries. This has both run again within a minute.
 */
export async function recoverJobs(db: Database): Promise<void> {
  await db.delete(jobHeartbeats).where(lt(jobHeartbeats.seenAt, SILENCE_BEGAN));
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs
      where locked_at < ${SILENCE_BEGAN} and id::text not in (select job_id from ${jobHeartbeats})
    ))`);
  await db.execute(sql`
    select 1 from graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs where attempts > 0 and run_at > ${LATEST_RETRY}),
      run_at => ${LATEST_RETRY}
    )`);
}
