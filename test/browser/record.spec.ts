import { API } from "@sidejudge/core";

import { type LifterScript, lifterVideo } from "../lifter";
import { ownRank } from "./community";
import { button, choose, field, heading } from "./controls";
import {
  openCamera,
  PATIENTLY,
  postAndOpenBoard,
  recordSet,
  stageClip,
  submitTake,
  watchReadouts,
} from "./recording";
import { expect, expectAccessible, openAs } from "./support";
import { test } from "./support/camera";

/** Slow enough for a busy machine that tracks two frames a second. */
const SLOW_SQUAT = {
  discipline: "squat",
  reps: [{ descentS: 2, pauseS: 1.5, ascentS: 2 }],
} satisfies LifterScript;

test("acceptance check 2: with the camera denied, Record explains why and how to allow it", async ({
  page,
  context,
  server,
}) => {
  await context.clearPermissions();
  await context.grantPermissions(["microphone"]);
  await openAs(page, await server.athlete(), "record");

  await expect(heading(page, "Sidejudge needs the camera")).toBeVisible();
  await expect(page.getByText("allow the camera for this site")).toBeVisible();
  await expectAccessible(page);

  await context.grantPermissions(["camera"]);
  await button(page, "Try again").click();
  await expect(button(page, "Open camera")).toBeVisible();
});

test("acceptance check 3: below parallel the light turns green, and the knee angle follows", async ({
  page,
  context,
  server,
  camera,
}) => {
  const modelRequests: string[] = [];
  context.on("request", (request) => {
    if (/litert|tflite/.test(request.url())) modelRequests.push(request.url());
  });
  await camera.show(await lifterVideo(SLOW_SQUAT), { holdStartS: 0, holdEndS: 0 });
  await openAs(page, await server.athlete(), "record");
  await expect(button(page, "Open camera")).toBeVisible();
  expect(modelRequests).toEqual([]);

  const readouts = await watchReadouts(page);
  await openCamera(page);
  await expect(async () => {
    const { "Depth light red: High": red = [], "Depth light green: Depth": green = [] } =
      await readouts();
    expect(Math.max(...red)).toBeGreaterThan(160);
    expect(Math.min(...red), "on the way down").toBeLessThan(150);
    expect(Math.min(...green)).toBeLessThan(80);
  }).toPass(PATIENTLY);
  await expect(page.getByTestId("skeleton")).toBeVisible();
  await expectAccessible(page);
});

test("acceptance check 4: a 200 kg squat at 83 kg is 135.02 DOTS, from the camera to the board", async ({
  page,
  context,
  server,
  camera,
  watchdog,
}) => {
  watchdog.allow(/ERR_INTERNET_DISCONNECTED/);
  const endS = await stageClip(camera, await lifterVideo(SLOW_SQUAT));
  const lifter = await server.athlete({ sex: "male", bodyweightKg: 83 });
  await openAs(page, lifter);
  await openCamera(page, { weight: "200" });

  await test.step("the provisional verdict needs no network", async () => {
    await context.setOffline(true);
    await recordSet(page, endS);
    await expect(page.getByText("Provisional", { exact: true })).toBeVisible();
    await expect(page.getByText("1 of 1 rep passed")).toBeVisible();
    await expectAccessible(page);
    await context.setOffline(false);
  });

  await test.step("a take left at the preview is offered after a restart", async () => {
    await page.goto("/");
    await button(page, /Not submitted/).click();
  });

  await submitTake(page);
  await expect(page.getByText("135.02")).toBeVisible();
  await expect(page.getByText("This lift is not ranked yet")).toBeVisible();
  await postAndOpenBoard(page);
  await expect(ownRank(page)).toHaveAccessibleName(/Rank 1.*200 kg.*135\.02.*verified/i);
  expect(await lifter.call(API.countUnread), "the verdict was watched").toEqual({ unread: 0 });
});

test("acceptance check 6: a lift that scored 82 is on the verified board, in its weight class", async ({
  page,
  server,
}) => {
  const lifter = await server.athlete({ sex: "male", bodyweightKg: 83 });
  await server.scoredLift(lifter, { score: 82 });
  await server.scoredLift(await server.athlete({ bodyweightKg: 83.1 }), { weightKg: 250 });
  await openAs(page, lifter, "leaderboard");
  await expect(ownRank(page)).toHaveAccessibleName(/Rank 2/);

  await button(page, "Filters").click();
  await expect(page.getByRole("switch", { name: "Verified only" })).toBeChecked();
  await choose(page, "Male");
  await page.getByRole("radio", { name: /^83/ }).click();
  await button(page, "Apply").click();
  await expect(ownRank(page)).toHaveAccessibleName(/Rank 1.*200 kg.*verified/i);
});

test("without the pose model a set is still filmed, stopped at 90 s, retaken and scored", async ({
  page,
  context,
  server,
  camera,
  watchdog,
}) => {
  watchdog.allow(/ERR_FAILED/);
  await context.route("**/*.tflite", (route) => route.abort());
  await page.clock.install();
  const endS = await stageClip(camera, await lifterVideo(SLOW_SQUAT));
  await openAs(page, await server.athlete(), "record");

  await field(page, "Weight in kg").click();
  for (const key of ["6", "0", "1"]) await button(page, key).click();
  await button(page, "Open camera").click();
  await expect(page.getByRole("alert")).toHaveText("Weight must be between 1 and 600 kg.");
  await expectAccessible(page);
  await choose(page, "lb");
  await expect(page.getByText("That is 272.5 kg.")).toBeVisible();
  await choose(page, "kg");

  await openCamera(page, { weight: " 102,5 " });
  await expect(page.getByText("Live tracking didn't start")).toBeVisible();
  await button(page, "Start recording").click();
  await expect(page.getByRole("timer")).not.toHaveText("0:00");
  await page.clock.fastForward("01:30");
  await button(page, "Retake").click();
  await button(page, "Delete and retake").click();

  await recordSet(page, endS);
  await submitTake(page);
  await expect(page.getByText("1 of 1 rep passed")).toBeVisible();
  await expect(page.getByText("Not verified", { exact: true })).toBeVisible();

  await button(page, /^Next set/).click();
  await expect(button(page, "Start recording")).toBeEnabled();
  await expect(heading(page, "Squat 102.5 kg × 1")).toBeVisible();
});
