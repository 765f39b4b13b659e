import { fsyncSync } from "node:fs";

import { afterAll, expect, test, vi } from "vitest";

import { openEmbedded } from "./open";
import { eventually } from "../../../../test/services/processes";
import { dirForFile } from "../../../../test/services/temporary-dir";
import { createLogger } from "../../services/log";

vi.mock("node:fs", async (original) => {
  const fs = await original<typeof import("node:fs")>();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});
vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });

const { db, close } = await openEmbedded(dirForFile(), createLogger("warn"));
afterAll(close);
await db.execute("create table notes (id int primary key)");

async function valueOf(query: string) {
  return (await db.execute(`select (${query}) as value`)).rows[0]?.value;
}

test("a commit is flushed to the disk before it is acknowledged", async () => {
  vi.mocked(fsyncSync).mockClear();

  await db.execute("insert into notes values (1)");

  expect(fsyncSync).toHaveBeenCalled();
});

test("a write that arrives during another's transaction is not undone with it", async () => {
  let beside: Promise<unknown> | undefined;
  const failing = db.transaction(async (tx) => {
    beside = db.execute("insert into notes values (2)").execute();
    await tx.execute("insert into notes values (3)");
    await tx.execute("insert into notes values (3)");
  });

  await expect(failing).rejects.toThrow();
  await beside;
  expect(await valueOf("select array_agg(id) from notes where id > 1")).toEqual([2]);
});

test("tables are vacuumed and the log is checkpointed every ten minutes", async () => {
  const checkpoint = () => valueOf("select checkpoint_lsn from pg_control_checkpoint()");
  const before = await checkpoint();
  await db.execute("insert into notes select generate_series(10, 9999); delete from notes");

  vi.advanceTimersByTime(10 * 60_000);

  await eventually(async () => (await checkpoint()) !== before);
  expect(await valueOf("select pg_relation_size('notes')::int")).toBe(0);
});
