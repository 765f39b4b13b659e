import { defineConfig } from "@playwright/test";

import { PHONE } from "./test/browser/support/chromium";

export default defineConfig({
  testDir: "test/browser",
  // Each run has its own folder, since Playwright empties it at the start.
  outputDir: `test-results/${(process.env.BROWSER_TEST_RUN ??= String(process.pid))}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: { ...PHONE, actionTimeout: 30_000, screenshot: "only-on-failure" },
});
