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
import { expect, openAs, test } from "./support";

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

test("a new lifter films three deep squats, earns the badge and stands on the leaderboard", async ({
  page,
  camera,
}) => {
  const endS = await stageClip(camera, sharedClip("squat-17"));
  await signUp(page);
  await openCamera(page, { weight: "100", reps: 3 });
  const readouts = await watchReadouts(page);
  await recordSet(page, endS);
  expect((await readouts()).lights).toContain("Depth light green: Depth");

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

    await expect(page.getByLabel("3 of 3 reps")).toBeVisible(PATIENTLY);
    await expect(button(page, "Submit")).toBeVisible();
    await expect(page.getByText(/of 3 reps passed/)).toBeVisible();
  });
}
