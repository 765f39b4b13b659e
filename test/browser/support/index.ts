import { test as base, expect } from "@playwright/test";

import { watch, type Watchdog } from "./watchdog";
import { createVideoJudge, type VideoJudge } from "../../../server/src/services/judging";
import { startTestServer, type TestServer } from "../../server";

export { expect };
export { expectAccessible } from "./accessibility";
export { holdAnswer } from "./network";
export { openAs } from "./session";

type Fixtures = { server: TestServer; watchdog: Watchdog };

/** Each test has its own server, with the real judge and an empty database. */
export const test = base.extend<Fixtures, { judge: VideoJudge }>({
  judge: [
    async ({}, provide) => {
      const judge = createVideoJudge({ threads: 1 });
      // It outlasts each server, so that its models are loaded once.
      await provide({ ...judge, close: async () => {} });
      await judge.close();
    },
    { scope: "worker" },
  ],
  server: async ({ judge }, provide) => {
    const server = await startTestServer({ judge });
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
