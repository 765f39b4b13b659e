import { readFile } from "node:fs/promises";

import { API } from "@sidejudge/core";

import { lifterVideo } from "../lifter";
import { button, confirmWith } from "./controls";
import { openCamera, PATIENTLY, stageClip } from "./recording";
import { expect, expectAccessible, openAs } from "./support";
import { test } from "./support/camera";
import { inspectVideo } from "../services/inspect-video";

test("acceptance check 5: in airplane mode a lift is local and saved, and uploads on reconnect", async ({
  page,
  context,
  server,
  camera,
  watchdog,
}) => {
  watchdog.allow(/ERR_INTERNET_DISCONNECTED/);
  await stageClip(camera, await lifterVideo({ discipline: "squat", reps: 1 }));
  const athlete = await server.athlete();
  const liftsOnServer = async () =>
    (await athlete.call(API.listAthleteLifts, { params: { id: athlete.id } })).items;
  const otherTab = await context.newPage();
  await openAs(otherTab, athlete, "profile");
  await page.bringToFront();
  await openAs(page, athlete);
  await openCamera(page);

  await context.setOffline(true);
  await button(page, "Start recording").click();
  await expect(page.getByRole("timer")).not.toHaveText(/0:0[01]/);
  await button(page, "Stop recording").click();
  const downloads: Promise<string>[] = [];
  context.pages().forEach((tab) => tab.on("download", (file) => downloads.push(file.path())));
  await button(page, "Submit").click();

  await expect(page.getByRole("group", { name: "Status" })).toContainText("Local");
  await expectAccessible(page);
  await expect(otherTab.getByRole("list", { name: "Lifts on this device" })).toContainText("Local");
  await expect(otherTab.getByRole("region", { name: "Upload queue" })).toContainText("Local");
  await expect.poll(() => downloads.length).toBe(1);
  expect((await inspectVideo(await readFile(await downloads[0]!))).durationS).toBeGreaterThan(1);
  expect(await liftsOnServer()).toEqual([]);

  await context.setOffline(false);
  await expect(page.getByRole("img", { name: /^Form score/ })).toBeVisible(PATIENTLY);
  await expect(otherTab.getByRole("region", { name: "Upload queue" })).toBeHidden();
  expect(await liftsOnServer()).toMatchObject([{ status: "scored", weightKg: 200 }]);
  expect(downloads).toHaveLength(1);
});

test("a take that the browser cannot store is offered as a download, and leaving asks first", async ({
  page,
  server,
  camera,
}) => {
  await stageClip(camera, await lifterVideo({ discipline: "squat", reps: 1 }));
  await openAs(page, await server.athlete());
  await openCamera(page);
  const freeSpace = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("The disk is full.", "QuotaExceededError");
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });
  await button(page, "Start recording").click();
  await expect(page.getByRole("timer")).not.toHaveText(/0:0[01]/);
  await button(page, "Stop recording").click();

  const download = page.waitForEvent("download");
  await button(page, "Download video").click();
  const video = await inspectVideo(await readFile(await (await download).path()));
  expect(video.durationS).toBeGreaterThan(0);

  const question = page.waitForEvent("dialog");
  await page.close({ runBeforeUnload: true });
  await (await question).dismiss();
  await button(page, "Back").click();
  await button(page, "Stay").click();

  await freeSpace.evaluate((free) => free());
  await button(page, "Try again").click();
  await expect(button(page, "Submit")).toBeVisible();

  await button(page, "Delete take").click();
  await confirmWith(page, "Delete");
  await expect(button(page, "Open camera")).toBeVisible();
  await expect(page.getByRole("region", { name: "Upload queue" })).toBeHidden();
});
