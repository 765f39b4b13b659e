// The steps of recording a set, for any browser test that needs a take.
import { rm } from "node:fs/promises";

import type { Page } from "@playwright/test";
import type { Discipline } from "@sidejudge/core";

import { openTab } from "./community";
import { button } from "./controls";
import { expect } from "./support";
import type { FakeCamera } from "./support/camera";
import { probeVideo } from "../../server/src/services/video";

/** The clip's first frame stands this long, which is the time there is to start recording. */
const HOLD_START_S = 6;
const HOLD_END_S = 35;
const RUN_OUT_S = 2;

/** For what takes long on a busy machine: loading the model, filming a set, judging it. */
export const PATIENTLY = { timeout: 150_000 };

export type SetChoice = { discipline?: Discipline; weight?: string; reps?: number };

/** Puts a clip before the camera. Gives the second of the camera's stream at which it is over. */
export async function stageClip(camera: FakeCamera, videoPath: string): Promise<number> {
  await rm(camera.path, { force: true });
  await camera.show(videoPath, { holdStartS: HOLD_START_S, holdEndS: HOLD_END_S });
  return HOLD_START_S + (await probeVideo(videoPath)).durationS + RUN_OUT_S;
}

/** From any tab to the camera, with hands-free off and the pose model running. */
export async function openCamera(
  page: Page,
  { discipline = "squat", weight = "200", reps = 1 }: SetChoice = {},
): Promise<void> {
  await openTab(page, "Record");
  await page.getByRole("radio", { name: discipline }).click();
  await page.getByRole("textbox", { name: "Weight in" }).fill(weight);
  await page.getByRole("textbox", { name: "Reps" }).fill(String(reps));
  await page.getByRole("switch", { name: "Hands-free" }).uncheck();
  await button(page, "Open camera").click();
  await expect(button(page, "Start recording")).toBeEnabled();
  await expect(page.getByText("Starting live tracking")).toBeHidden(PATIENTLY);
}

/** However long the model took to load, a camera that is opened again plays from the start. */
async function rewindCamera(page: Page): Promise<void> {
  await expect(button(page, "Start recording")).toBeEnabled();
  await button(page, "Back").click();
  await button(page, "Open camera").click();
}

async function waitForCameraSecond(page: Page, second: number): Promise<void> {
  const video = await page.getByTestId("viewfinder").locator("video").elementHandle();
  await page.waitForFunction(
    ([element, wanted]) => (element as HTMLVideoElement).currentTime >= wanted,
    [video, second] as const,
    { ...PATIENTLY, polling: 100 },
  );
}

/** Films the staged clip by hand, from the camera to the preview. `endS` is what `stageClip` gave. */
export async function recordSet(page: Page, endS: number): Promise<void> {
  await rewindCamera(page);
  await button(page, "Start recording").click();
  await waitForCameraSecond(page, endS);
  await button(page, "Stop recording").click();
  await expect(button(page, "Submit")).toBeVisible();
}

/** The knee angles that were shown with each state of the depth light. */
type Readouts = Record<string, number[]>;

/** Notes what the camera screen shows, since a light can be gone in a moment. */
export async function watchReadouts(page: Page): Promise<() => Promise<Readouts>> {
  const noted = await page.evaluateHandle(() => {
    const seen: Readouts = {};
    setInterval(() => {
      const light = document.querySelector("[aria-label^='Depth light']")?.ariaLabel;
      const knee = document.querySelector<HTMLInputElement>("[aria-label='Knee angle']");
      const kneeDeg = parseInt(knee?.value ?? "", 10);
      if (light) (seen[light] ??= []).push(...(kneeDeg ? [kneeDeg] : []));
    }, 40);
    return seen;
  });
  return () => noted.jsonValue();
}

/** From the preview to the server's verdict. */
export async function submitTake(page: Page): Promise<void> {
  await button(page, "Submit").click();
  await expect(button(page, "Post to Feed")).toBeVisible(PATIENTLY);
}

/** From the verdict to the leaderboard. */
export async function postAndOpenBoard(page: Page): Promise<void> {
  await button(page, "Post to Feed").click();
  await button(page, "Post").click();
  await expect(button(page, "Edit post")).toBeVisible();
  await page.goto("/app/leaderboard");
}
