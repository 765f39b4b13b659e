import { mkdtemp, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { test as base } from ".";
import { launchChromium } from "./chromium";
import { cameraFile } from "../../lifter";

export type FakeCamera = {
  path: string;
  /** Chooses what the camera films, in a loop. Call it before the app is opened. */
  show(...video: Parameters<typeof cameraFile>): Promise<void>;
};

/** A test that films has its own browser, with its own camera. */
export const test = base.extend<{ camera: FakeCamera }>({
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
});
