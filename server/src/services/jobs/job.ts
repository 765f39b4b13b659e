import type { JobKind } from "./queue";
import type { Context } from "../../context";

export type JobRun = {
  /** From 1. A job that throws, or whose worker dies, runs again until its handler returns. */
  attempt: number;
  /** Aborted when the worker has to stop. */
  signal: AbortSignal;
};

type JobHandler<Payload> = (ctx: Context, payload: Payload, run: JobRun) => Promise<void>;

export type Job = Omit<JobKind<unknown>, "payload"> & {
  cron?: string;
  handle: JobHandler<unknown>;
};

/** Declares what runs a kind of job. It may run more than once, so it must be safe to repeat. */
export function job<Payload>(
  { payload: schema, ...kind }: JobKind<Payload>,
  handle: JobHandler<Payload>,
): Job {
  return { ...kind, handle: (ctx, payload, run) => handle(ctx, schema.parse(payload), run) };
}

/** Declares a chore that one of the workers runs on a crontab pattern, in UTC. */
export function recurring(
  name: string,
  cron: string,
  handle: (ctx: Context) => Promise<void>,
): Job {
  return { name, cron, lane: "chores", handle };
}
