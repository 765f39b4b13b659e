import { EventEmitter, once } from "node:events";

import { expect, onTestFinished, test } from "vitest";
import { z } from "zod";

import { startPostgres } from "../../../../test/services/postgres";
import type { Context } from "../../context";
import { migrateDatabase } from "../../db/migrate";
import { openPostgres } from "../../db/postgres";
import { createLogger } from "../log";
import { job } from "./job";
import { startLane } from "./lane";
import { enqueueJob, jobKind } from "./queue";

const CHORE = jobKind({ name: "chore", lane: "chores", payload: z.string() });

test("a lane takes jobs again after one of them ended while the database was down", async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.stop);
  const log = createLogger("silent");
  const { db, pool, close } = await openPostgres(postgres.url, 6, log);
  onTestFinished(close);
  await migrateDatabase(pool);

  const done = new EventEmitter();
  let enqueued: Promise<unknown>;
  const chore = job(CHORE, async (_ctx, name) => {
    await enqueued;
    if (name === "crash") await postgres.crash();
    done.emit("job", name);
  });
  onTestFinished(
    await startLane({ log } as Context, pool, {
      jobs: [chore],
      concurrency: 1,
      running: new Set(),
    }),
  );
  function run(name: string) {
    enqueued = enqueueJob(db, CHORE, name);
    return Promise.all([once(done, "job"), enqueued]);
  }

  await run("crash");
  await postgres.restart();

  const [[ran]] = await run("afterwards");
  expect(ran).toBe("afterwards");
});
