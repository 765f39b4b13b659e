import { test as base, expect } from "@playwright/test";

import { watch, type Watchdog } from "./watchdog";
import type { Connection } from "../../../server/src/db/connection";
import { createVideoJudge } from "../../../server/src/services/judging";
import { emptyDataOn, startTestServer, type TestServer } from "../../server";
import { lend, openMemoryDatabase } from "../../server/database";

export { expect };
export { expectAccessible } from "./accessibility";
export { holdAnswer } from "./network";
export { openAs } from "./session";

type Fixtures = { server: TestServer; watchdog: Watchdog };

/** Each test has its own server, with the real judge and an empty database. */
export const test = base.extend<Fixtures, { database: Connection }>({
  database: [
    async ({}, provide) => {
      const database = await openMemoryDatabase();
      await provide(database);
      await database.close();
    },
    { scope: "worker" },
  ],
  server: async ({ database }, provide) => {
    const server = await startTestServer({
      judge: createVideoJudge({ threads: 1 }),
      openData: async () => emptyDataOn(lend(database)),
    });
    await provide(server);
    await server.close();
  },
  baseURL: ({ server }, provide) => provide(server.url),
  watchdog: [
    async ({ context }, provide) => {
      const watchdog = watch(context);
      await provide(watchdog);
      expect(watchdog.complaints()).toEqual([]);
    },
    { auto: true },
  ],
});
