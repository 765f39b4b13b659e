import { readFile } from "node:fs/promises";

import type { Locator, Page } from "@playwright/test";
import { API, type Lift, type NewLift, SHARE_CARD } from "@sidejudge/core";
import sharp from "sharp";

import { lifterTrack, lifterVideo } from "../lifter";
import { type Member, newLift, type TestServer, tinyVideo, uploadTake } from "../server";
import { ownRank } from "./community";
import { button, choose } from "./controls";
import { PATIENTLY } from "./recording";
import { expect, expectAccessible, openAs, test } from "./support";
import { inspectVideo } from "../services/inspect-video";

/** A point of the stats card that lies on its lime "Verified" badge. */
const ON_BADGE = { left: SHARE_CARD.width - 52, top: SHARE_CARD.height - 86 };

const SINGLE = { discipline: "squat", reps: 1 } as const;

async function uploadSingle(athlete: Member, claim: Partial<NewLift>): Promise<string> {
  const { id } = await athlete.call(API.createLift, { body: newLift(claim) });
  await uploadTake(athlete, id, {
    video: await readFile(await lifterVideo(SINGLE)),
    landmarks: Buffer.from(JSON.stringify(lifterTrack(SINGLE).frames)),
  });
  return id;
}

/** A PR whose video is one second of plain blue, opened at its result. */
async function openRecord(page: Page, server: TestServer): Promise<Lift> {
  const athlete = await server.athlete();
  const lift = await server.scoredLift(athlete);
  const blue = ["-vf", "drawbox=color=blue:t=fill", "-pix_fmt", "yuv420p", "-f", "mp4"];
  await server.storage.put(lift.videoKey!, await tinyVideo(blue));
  await openAs(page, athlete, `lifts/${lift.id}/result`);
  return lift;
}

const videoOn = (page: Page) => page.getByRole("group", { name: "Video" }).locator("video");
const positionS = (page: Page) =>
  videoOn(page).evaluate((video: HTMLVideoElement) => video.currentTime);

test("the result follows the analysis, shows each call's evidence, corrects the reps and posts", async ({
  page,
  server,
}) => {
  const athlete = await server.athlete({ heightCm: 180 });
  const params = { id: await uploadSingle(athlete, { reps: 2 }) };
  await openAs(page, athlete, `lifts/${params.id}/result`);

  await expect(page.getByText("Not verified")).toBeVisible(PATIENTLY);
  await expect(page.getByText("are the lifter's word")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Correct to 1 rep").click();
  await expect(page.getByRole("img", { name: "Verified" })).toBeVisible();

  const { tMs } = (await athlete.call(API.getLift, { params })).verdict!.reps[0]!.evidence.depth;
  const caption = page.getByText(/^Rep 1 · Depth passed · ~\d+ cm clear$/);
  await button(page, /^Rep 1 depth passed/).click();
  await expect(caption).toBeInViewport();
  expect(await positionS(page)).toBeCloseTo(tMs / 1000, 2);
  const overlay = page.getByRole("group", { name: "Video" }).locator("svg");
  const sizeOf = (box: Locator) =>
    box.evaluate(({ clientWidth, clientHeight }) => [clientWidth, clientHeight]);
  expect(await sizeOf(overlay)).toEqual(await sizeOf(videoOn(page)));
  await button(page, "Next frame").click();
  await expect(caption).toBeHidden();
  expect(await positionS(page)).toBeCloseTo(tMs / 1000 + 1 / 30, 2);
  await button(page, "Speed 1×").click();
  await expect(videoOn(page)).toHaveJSProperty("playbackRate", 0.5);
  // The tap lands on what lies over the video.
  await videoOn(page).click({ force: true });
  await expect(videoOn(page)).toHaveJSProperty("paused", false);

  await button(page, "Post to Feed").click();
  await page.getByRole("radio", { name: "Followers" }).click();
  await page.getByRole("textbox", { name: "Caption" }).fill("Opener");
  await button(page, "Post").click();
  await expect(button(page, "Edit post")).toBeVisible();
  expect(await athlete.call(API.getLift, { params })).toMatchObject({
    reps: 1,
    caption: "Opener",
    visibility: "followers",
  });

  await button(page, "Edit post").click();
  await choose(page, "Public");
  await button(page, "Save").click();
  await button(page, /^Rank 1 in the squat/).click();
  await expect(ownRank(page)).toHaveAccessibleName(/^Rank 1,/);
});

test("a video whose address has expired plays from a new one", async ({
  page,
  server,
  watchdog,
}) => {
  watchdog.allow(/status of 40[14]/);
  await page.route(
    /video\.mp4/,
    (request) => {
      server.advanceClock(3 * 3600_000);
      return request.continue();
    },
    { times: 1 },
  );
  const { videoUrl } = await openRecord(page, server);

  await expect(videoOn(page)).toHaveJSProperty("duration", 1);
  await expect(videoOn(page)).not.toHaveJSProperty("src", server.url + videoUrl);
});

test("acceptance check 11: Share PR opens the share sheet with the video and the stats card", async ({
  page,
  server,
}) => {
  // Chromium has no share sheet on Linux, so this one takes its place.
  await page.addInitScript(() => {
    navigator.canShare = () => true;
    navigator.share = async (data) => void Object.assign(window, { shared: data?.files?.[0] });
  });
  await openRecord(page, server);
  await button(page, "Share PR").click();
  await expect(page.getByTestId("share-card")).toHaveText(
    /SQUAT.*200kg × 1DOTS135\.02FORM82VERIFIED/,
  );
  await button(page, "Share video with card").click(PATIENTLY);
  await expectAccessible(page);

  const shared = await page.waitForFunction(() => (window as { shared?: File }).shared!);
  const { type, bytes } = await shared.evaluate(async (file) => ({
    type: file.type,
    bytes: new Uint8Array(await file.arrayBuffer()),
  }));
  const video = await inspectVideo(bytes);
  const hueAt = (x: number, y: number) => video.colourAt(x, y).map((level) => level > 128);

  expect(type).toBe("video/mp4");
  expect(video).toMatchObject({ width: 1080, height: 1920, codec: "h264", audioCodec: "aac" });
  expect(hueAt(SHARE_CARD.x + ON_BADGE.left, SHARE_CARD.y + ON_BADGE.top)).toEqual([
    true,
    true,
    false,
  ]);
  expect(hueAt(540, 1260), "the lift, below the card").toEqual([false, false, true]);
});

test.describe("with the app kept for offline use", () => {
  test.use({ serviceWorkers: "allow" });

  test("Share PR gives the card alone offline, and makes the video on reconnect", async ({
    page,
    context,
    server,
    watchdog,
  }) => {
    watchdog.allow(/ERR_INTERNET_DISCONNECTED/);
    await openRecord(page, server);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await expect(button(page, "Share PR")).toBeVisible();
    await context.setOffline(true);
    await button(page, "Share PR").click();

    const [download] = await Promise.all([
      page.waitForEvent("download"),
      button(page, "Download card").click(),
    ]);
    const card = sharp(await download.path());
    expect(await card.metadata()).toMatchObject({
      width: SHARE_CARD.width,
      height: SHARE_CARD.height,
    });
    const badge = await card
      .extract({ ...ON_BADGE, width: 1, height: 1 })
      .removeAlpha()
      .raw()
      .toBuffer();
    expect([...badge]).toEqual([0xcc, 0xff, 0x33]);

    await context.setOffline(false);
    await expect(button(page, "Download video with card")).toBeEnabled(PATIENTLY);
  });
});
