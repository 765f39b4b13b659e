// Takes the README's picture from the demo data: `npm run build && npx tsx dev/screenshots.ts`.
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import type { Page } from "@playwright/test";
import { API, type Session } from "@sidejudge/core";
import sharp from "sharp";

import { enrolAthletes } from "./demo/athletes";
import { DEMO_PASSWORD, emailOf } from "./demo/cast";
import { postLifts } from "./demo/lifts";
import { inProject } from "./paths";
import tokens from "../app/src/lib/tokens.json";
import { openTab, ownRank } from "../test/browser/community";
import { button, field } from "../test/browser/controls";
import { launchChromium, PHONE } from "../test/browser/support/chromium";
import { openAs } from "../test/browser/support/session";
import { cameraFile, type LifterScript, lifterVideo } from "../test/lifter";
import { startCommand } from "../test/server/process";

const SCALE = 1.5;
const WIDTH = PHONE.viewport.width * SCALE;
const HEIGHT = PHONE.viewport.height * SCALE;
const GAP = 36;
const PATIENCE_MS = 150_000;

/** Sits at the bottom for long enough to have its picture taken. */
const PAUSED_SQUAT: LifterScript = { discipline: "squat", reps: [{ pauseS: 15 }], fps: 5 };

function phoneShape(paint: string): Buffer {
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <rect x="1" y="1" width="${WIDTH - 2}" height="${HEIGHT - 2}" rx="28" ${paint}/></svg>`);
}

async function capture(page: Page): Promise<Buffer> {
  await page.waitForFunction(() => [...document.images].every((image) => image.complete));
  return sharp(await page.screenshot({ animations: "disabled" }))
    .composite([
      { input: phoneShape('fill="white"'), blend: "dest-in" },
      { input: phoneShape(`fill="none" stroke="${tokens.colors.firm}" stroke-width="2"`) },
    ])
    .toBuffer();
}

async function captureScreens(page: Page, session: Session, liftId: string): Promise<Buffer[]> {
  await openAs(page, session, `lifts/${liftId}/result`);
  await page.getByRole("img", { name: /^Form score/ }).waitFor();
  await page.waitForLoadState("networkidle");
  const result = await capture(page);

  await page.goto("/app/feed");
  await page.getByRole("article").locator("img").first().waitFor();
  const feed = await capture(page);

  await openTab(page, "Leaderboard");
  await ownRank(page).waitFor();
  const leaderboard = await capture(page);

  await openTab(page, "Record");
  await field(page, "Weight in kg").fill("200");
  await page.getByRole("switch", { name: "Hands-free" }).uncheck();
  await button(page, "Open camera").click();
  await button(page, "Start recording").click();
  await page
    .getByRole("timer")
    .filter({ hasNotText: /0:0[0-3]/ })
    .waitFor();
  await page.getByLabel("Depth light green").waitFor();
  return [await capture(page), result, feed, leaderboard];
}

const squat = await cameraFile(await lifterVideo(PAUSED_SQUAT), { holdStartS: 2, holdEndS: 0 });
const browser = await launchChromium(squat);
const dataDir = await mkdtemp(path.join(tmpdir(), "sidejudge-screenshots-"));
const server = startCommand(["serve"], { DATA_DIR: dataDir });
try {
  const baseURL = await server.ready;
  const clients = await enrolAthletes(baseURL);
  await postLifts(clients);
  const body = { email: emailOf("squatter"), password: DEMO_PASSWORD };
  const session = await clients.squatter.call(API.logIn, { body });
  const { items } = await clients.squatter.call(API.getFeed, { query: { scope: "discover" } });
  const newest = items.find(({ athlete }) => athlete.id === session.user.id)!;

  const page = await browser.newPage({
    ...PHONE,
    baseURL,
    deviceScaleFactor: SCALE,
    reducedMotion: "reduce",
  });
  page.setDefaultTimeout(PATIENCE_MS);
  const screens = await captureScreens(page, session, newest.id);
  await sharp(screens, { join: { across: screens.length, shim: GAP, background: "transparent" } })
    .png({ palette: true })
    .toFile(inProject("docs/screenshots.png"));
} finally {
  await browser.close();
  await server.end();
  await rm(dataDir, { recursive: true });
}
