import { execFileSync } from "node:child_process";

import type { Page } from "@playwright/test";

import { newCredentials } from "../server/sign-up";
import { HAS_SHARED_MATERIAL, sharedClip } from "../shared-material";
import { ownRank } from "./community";
import { button, choose, field, typeCredentials } from "./controls";
import {
  openCamera,
  PATIENTLY,
  postAndOpenBoard,
  recordSet,
  stageClip,
  submitTake,
  watchReadouts,
} from "./recording";
import { expect, openAs } from "./support";
import { type FakeCamera, test } from "./support/camera";

test.skip(!HAS_SHARED_MATERIAL, "The clips of real lifts are not beside the project.");

async function signUp(page: Page): Promise<void> {
  await page.goto("/");
  await choose(page, "Sign up");
  await typeCredentials(page, newCredentials());
  await field(page, "Display name").fill("New Lifter");
  await choose(page, "Male");
  await field(page, "Bodyweight").fill("83");
  await button(page, "Continue").click();
  await button(page, "Start lifting").click();
}

async function showSlowly(camera: FakeCamera, videoPath: string): Promise<void> {
  const slowed = `${camera.path}.mp4`;
  execFileSync("ffmpeg", ["-v", "error", "-itsscale", "4", "-i", videoPath, "-c", "copy", slowed]);
  await camera.show(slowed, { holdStartS: 0, holdEndS: 0 });
}

test("a new lifter films three deep squats, earns the badge and stands on the leaderboard", async ({
  page,
  camera,
}) => {
  // This lifter is at depth for 0.3 s, in which a busy machine may track no frame at all.
  await showSlowly(camera, sharedClip("squat-17"));
  await signUp(page);
  await openCamera(page, { weight: "100", reps: 3 });
  const readouts = await watchReadouts(page);
  await expect.poll(readouts, PATIENTLY).toHaveProperty(["Depth light green: Depth"]);

  await recordSet(page, await stageClip(camera, sharedClip("squat-17")));
  await submitTake(page);
  await expect(page.getByText("3 of 3 reps passed")).toBeVisible();
  await expect(page.getByRole("img", { name: /^Form score \d+/ })).toBeVisible();
  await expect(page.getByText("Verified", { exact: true })).toBeVisible();
  await postAndOpenBoard(page);
  await expect(ownRank(page)).toHaveAccessibleName(/Rank 1, New Lifter.*100 kg.*verified/i);
});

test("a high squat fails on depth and earns no badge", async ({ page, server, camera }) => {
  const endS = await stageClip(camera, sharedClip("squat-31"));
  await openAs(page, await server.athlete());
  await openCamera(page);
  await recordSet(page, endS);
  await submitTake(page);
  await expect(button(page, /^Rep 1 depth failed/)).toBeVisible();
  await expect(page.getByText("Not verified", { exact: true })).toBeVisible();
});

for (const [discipline, clip] of [
  ["squat", "squat-15"],
  ["deadlift", "deadlift-12"],
] as const) {
  test(`hands-free films all three reps of ${clip} without a touch`, async ({
    page,
    server,
    camera,
  }) => {
    await stageClip(camera, sharedClip(clip));
    await openAs(page, await server.athlete());
    await openCamera(page, { discipline, reps: 3 });
    await button(page, "Back").click();
    await page.getByRole("switch", { name: "Hands-free" }).check();
    await button(page, "Open camera").click();

    // Well within the time limit, which would also end the take.
    await expect(button(page, "Submit")).toBeVisible({ timeout: 80_000 });
    await submitTake(page);
    await expect(page.getByText(/of 3 reps passed/)).toBeVisible();
  });
}
