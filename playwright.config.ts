import { availableParallelism } from "node:os";

import { defineConfig } from "@playwright/test";

import { CHROMIUM, PHONE } from "./test/browser/support/chromium";

export default defineConfig({
  testDir: "test/browser",
  // Each run has its own folder, since Playwright empties it at the start.
  outputDir: `test-results/${(process.env.BROWSER_TEST_RUN ??= String(process.pid))}`,
  fullyParallel: true,
  // On two cores the default is one, which idles while a camera plays its clip.
  workers: Math.min(Math.max(2, Math.floor(availableParallelism() / 2)), 4),
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: { ...PHONE, launchOptions: CHROMIUM, actionTimeout: 30_000, screenshot: "only-on-failure" },
});
