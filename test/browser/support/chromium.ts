import {
  type Browser,
  type BrowserContextOptions,
  chromium,
  type LaunchOptions,
} from "@playwright/test";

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

const DISABLED_FEATURES = [
  // Each window would spend over a second on its unseen address bar.
  "WebUIOmniboxPopup,WebUIOmniboxAimPopup",
  // This list replaces Playwright's, so the rest repeats it.
  "AvoidUnnecessaryBeforeUnloadCheckSync,AvoidCorsURLLoaderRestartOnRedirect,PaintHolding",
  "DestroyProfileOnBrowserClose,ThirdPartyStoragePartitioning,SuppressFullscreenFromUnfocusedView",
  "HttpsUpgrades,HttpsFirstBalancedModeAutoEnable,TcpPortRandomizationWin,LensOverlay,MediaRouter",
  "OptimizationHints,NetworkTimeServiceQuerying,AimEnabled,PreconnectToSearch",
].join();

/** The system's Chromium, with a camera that shows a test pattern. */
export const CHROMIUM = {
  executablePath: findProgram("chromium"),
  args: [
    "--use-fake-device-for-media-stream",
    "--deny-permission-prompts",
    "--disable-gpu",
    `--disable-features=${DISABLED_FEATURES}`,
  ],
} satisfies LaunchOptions;

/** Its camera plays the file, which it reads when first opened. */
export function launchChromium(cameraPath: string): Promise<Browser> {
  const args = [...CHROMIUM.args, `--use-file-for-fake-video-capture=${cameraPath}`];
  return chromium.launch({ ...CHROMIUM, args });
}
