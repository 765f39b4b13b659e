import { sql } from "drizzle-orm";
import type { z } from "zod";

import type { Database } from "../../db/types";

/** Each lane has workers of its own, so that neither a render nor a sweep delays a verdict. */
export type Lane = "analysis" | "render" | "chores";

/** A kind of job. Its payload carries ids, and its handler checks their state again. */
export type JobKind<Payload> = {
  name: string;
  lane: Lane;
  payload: z.ZodType<Payload>;
  /** A crontab pattern, in UTC, for a job that recurs by itself. */
  cron?: string;
};

export function jobKind<Payload>(kind: JobKind<Payload>): JobKind<Payload> {
  return kind;
}

/** Enough for a job to outlast an outage of days. */
const MAX_ATTEMPTS = 10_000;

/** In a transaction, the job exists only if that commits. An equal job that waits is replaced. */
export async function enqueueJob<Payload>(
  db: Database,
  kind: JobKind<Payload>,
  payload: Payload,
  { delayS = 0 }: { delayS?: number } = {},
): Promise<void> {
  const json = JSON.stringify(payload);
  await db.execute(sql`
    select 1 from graphile_worker.add_job(
      ${kind.name}::text,
      ${json}::text::json,
      job_key => ${`${kind.name}:${json}`}::text,
      run_at => now() + make_interval(secs => ${delayS}::float8),
      max_attempts => ${MAX_ATTEMPTS}::int
    )`);
}
