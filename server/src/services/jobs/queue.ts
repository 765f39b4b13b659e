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

/** The key holds the whole job, since the queue's public view shows no payloads. */
async function addJob(
  db: Database,
  name: string,
  json: string,
  runAt: SQL | string,
): Promise<void> {
  await db.execute(sql`
    select 1 from graphile_worker.add_job(
      ${name}, ${json}, job_key => ${name + json}, run_at => ${runAt}, max_attempts => ${MAX_ATTEMPTS}
    )`);
}

/** In a transaction, the job exists only if that commits. An equal job that waits is replaced. */
export function enqueueJob<Payload>(
  db: Database,
  kind: JobKind<Payload>,
  payload: Payload,
  { delayS = 0 }: { delayS?: number } = {},
): Promise<void> {
  return addJob(
    db,
    kind.name,
    JSON.stringify(payload),
    sql`now() + make_interval(secs => ${delayS})`,
  );
}

/** Queues in one database what was queued in another. Recurring jobs come round by themselves. */
export async function copyJobs(from: Database, to: Database): Promise<void> {
  const { rows } = await from.execute<{ name: string; key: string; run_at: string }>(
    "select task_identifier as name, key, run_at from graphile_worker.jobs where key <> task_identifier",
  );
  for (const { name, key, run_at } of rows) await addJob(to, name, key.slice(name.length), run_at);
}
