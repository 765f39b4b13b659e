import { type Browser, type BrowserContextOptions, chromium } from "@playwright/test";

import { findProgram } from "../../../dev/setup/programs.mjs";

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: "en-GB",
  timezoneId: "Europe/Berlin",
  // Playwright cannot intercept what a service worker answers.
  serviceWorkers: "block",
  permissions: ["camera", "microphone"],
} satisfies BrowserContextOptions;

/** Starts the system's Chromium. Its camera plays the file, which it reads when first opened. */
export function launchChromium(cameraPath: string): Promise<Browser> {
  return chromium.launch({
    executablePath: findProgram("chromium"),
    args: [
      "--use-fake-device-for-media-stream",
      `--use-file-for-fake-video-capture=${cameraPath}`,
      "--deny-permission-prompts",
      "--disable-gpu",
    ],
  });
}
