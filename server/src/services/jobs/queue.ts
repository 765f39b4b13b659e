import { type SQL, sql } from "drizzle-orm";
import type { z } from "zod";

import type { Database } from "../../db/types";

/** Each lane has workers of its own, so that neither a render nor a sweep delays a verdict. */
export type Lane = "analysis" | "render" | "chores";

/** A kind of job. Its payload carries ids, and its handler checks their state again. */
export type JobKind<Payload> = {
  name: string;
  lane: Lane;
  payload: z.ZodType<Payload>;
};

export function jobKind<Payload>(kind: JobKind<Payload>): JobKind<Payload> {
  return kind;
}

/** Enough for a job to outlast an outage of days. */
const MAX_ATTEMPTS = 10_000;
const LAST_PRIORITY = 2 ** 15 - 1;

/** The key holds the whole job, since the queue's public view shows no payloads. */
async function addJob(
  db: Database,
  name: string,
  json: string,
  { runAt, priority }: { runAt: SQL | string; priority: number },
): Promise<void> {
  await db.execute(sql`
    select 1 from graphile_worker.add_job(
      ${name}, ${json}, job_key => ${name + json}, run_at => ${runAt},
      priority => ${Math.min(priority, LAST_PRIORITY)}, max_attempts => ${MAX_ATTEMPTS}
    )`);
}

type Timing = {
  delayS?: number;
  /** Of a lane's waiting jobs, the one with the lowest number runs first. */
  priority?: number;
};

/** In a transaction, the job exists only if that commits. An equal job that waits is replaced. */
export function enqueueJob<Payload>(
  db: Database,
  kind: JobKind<Payload>,
  payload: Payload,
  { delayS = 0, priority = 0 }: Timing = {},
): Promise<void> {
  const runAt = sql`now() + make_interval(secs => ${delayS})`;
  return addJob(db, kind.name, JSON.stringify(payload), { runAt, priority });
}

/** Queues in one database what was queued in another. Recurring jobs come round by themselves. */
export async function copyJobs(from: Database, to: Database): Promise<void> {
  const { rows } = await from.execute<{
    name: string;
    key: string;
    runAt: string;
    priority: number;
  }>(sql`
    select task_identifier as name, key, run_at as "runAt", priority
    from graphile_worker.jobs where key <> task_identifier`);
  for (const { name, key, ...timing } of rows)
    await addJob(to, name, key.slice(name.length), timing);
}
