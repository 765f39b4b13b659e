import { mkdtemp, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { test as base, expect } from "@playwright/test";

import { launchChromium } from "./chromium";
import { watch, type Watchdog } from "./watchdog";
import { createVideoJudge } from "../../../server/src/services/judging";
import { cameraFile } from "../../lifter";
import { startTestServer, type TestServer } from "../../server";

export { expect };
export { expectAccessible } from "./accessibility";
export { openAs } from "./session";

export type FakeCamera = {
  path: string;
  /** Chooses what the camera films, in a loop. Call it before the app is opened. */
  show(...video: Parameters<typeof cameraFile>): Promise<void>;
};

type Fixtures = { server: TestServer; camera: FakeCamera; watchdog: Watchdog };

/** Each test has its own server with the real judge, and its own browser with its own camera. */
export const test = base.extend<Fixtures>({
  server: async ({}, provide) => {
    const server = await startTestServer({ judge: createVideoJudge({ threads: 1 }) });
    await provide(server);
    await server.close();
  },
  baseURL: ({ server }, provide) => provide(server.url),
  camera: async ({}, provide) => {
    const dir = await mkdtemp(path.join(tmpdir(), "sidejudge-camera-"));
    const link = path.join(dir, "camera.mjpeg");
    await provide({
      path: link,
      show: async (...video) => symlink(await cameraFile(...video), link),
    });
    await rm(dir, { recursive: true });
  },
  context: async ({ camera }, provide) => {
    const browser = await launchChromium(camera.path);
    await provide(await browser.newContext());
    await browser.close();
  },
  watchdog: [
    async ({ context }, provide) => {
      const watchdog = watch(context);
      await provide(watchdog);
      expect(watchdog.complaints()).toEqual([]);
    },
    { auto: true },
  ],
});
