import { sql } from "drizzle-orm";
import { afterAll, beforeEach, expect, test } from "vitest";
import { z } from "zod";

import { openTestDatabase } from "../../../../test/server/database";
import { createLogger } from "../log";
import { enqueueJob, jobKind } from "./queue";
import { recordHeartbeats, recoverJobs } from "./watchdog";

const CHORE = jobKind({ name: "chore", lane: "chores", payload: z.string() });

const { db, close } = await openTestDatabase(createLogger("silent"));
afterAll(close);
beforeEach(() => db.execute("delete from graphile_worker._private_jobs"));

/** Leaves a job as a worker would have, which the queue has no public way to do. */
async function leaveJob(name: string, state: string) {
  await enqueueJob(db, CHORE, name);
  const { rows } = await db.execute<{ id: string }>(sql`
    update graphile_worker._private_jobs set attempts = 9, ${sql.raw(state)}
    where payload #>> '{}' = ${name} returning id`);
  return rows.map(({ id }) => id);
}

async function dueWithinAMinute() {
  const { rows } = await db.execute(`
    select payload from graphile_worker._private_jobs
    where locked_at is null and run_at < now() + interval '1 minute' order by id`);
  return rows.map(({ payload }) => payload);
}

test("a job is queued once, and not at all by a transaction that fails", async () => {
  await enqueueJob(db, CHORE, "twice");
  await enqueueJob(db, CHORE, "twice");
  const failing = db.transaction((tx) => enqueueJob(tx, CHORE, "undone").then(() => tx.rollback()));

  await expect(failing).rejects.toThrow();
  expect(await dueWithinAMinute()).toEqual(["twice"]);
});

test("a dead worker's job is freed, and a live worker keeps its own", async () => {
  await leaveJob("orphaned", "locked_by = 'dead', locked_at = now() - interval '31 seconds'");
  await leaveJob("just begun", "locked_by = 'quick', locked_at = now()");
  await recordHeartbeats(
    db,
    await leaveJob("long", "locked_by = 'busy', locked_at = now() - interval '1 hour'"),
  );

  await recoverJobs(db);

  expect(await dueWithinAMinute()).toEqual(["orphaned"]);
});

test("a retry comes soon however often the job has failed, but a planned delay stands", async () => {
  await leaveJob("failing", "run_at = now() + interval '2 hours'");
  await enqueueJob(db, CHORE, "planned", { delayS: 3600 });

  await recoverJobs(db);

  expect(await dueWithinAMinute()).toEqual(["failing"]);
});
