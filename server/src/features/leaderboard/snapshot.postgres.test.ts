import { API } from "@sidejudge/core";
import { sql } from "drizzle-orm";
import { expect, it } from "vitest";

import { serverForFile } from "../../../../test/server/suite";
import { eventually } from "../../../../test/services/processes";
import { changeLift } from "../standing/service";

const server = await serverForFile();
const { ctx } = server;

const WAITING_FOR_COUNTS = sql`
  select from pg_locks join pg_database on pg_database.oid = database
  where datname = current_database() and relation = 'board_counts'::regclass and not granted`;

it("gives the own row its rank on the page, though a rival overtakes it in mid-read", async () => {
  const [viewer, rival] = [await server.athlete(), await server.athlete()];
  await server.scoredLift(viewer, { weightKg: 200 });
  const { id } = await server.scoredLift(rival, { weightKg: 100 });

  const { reading } = await ctx.db.transaction(async (tx) => {
    await tx.execute(sql`lock table board_counts`);
    await changeLift(ctx, tx, id, async () => ({ dots: 150 }));
    const reading = viewer.call(API.getLeaderboard, { query: {} });
    await eventually(async () => (await ctx.db.execute(WAITING_FOR_COUNTS)).rowCount);
    return { reading };
  });

  const { items, own } = await reading;
  expect([items[0]?.athlete.id, own?.rank]).toEqual([viewer.id, 1]);
  expect((await viewer.call(API.getLeaderboard, { query: {} })).own?.rank).toBe(2);
});
