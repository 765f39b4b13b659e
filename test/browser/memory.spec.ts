import type { CDPSession } from "@playwright/test";

import { lifterVideo } from "../lifter";
import { button } from "./controls";
import { openCamera, PATIENTLY } from "./recording";
import { expect, openAs } from "./support";
import { test } from "./support/camera";

/** A camera screen that stays in memory holds over 200. */
const STRAY_NODES = 100;

/** How many takes' landmarks the page holds, wherever it holds them. */
async function tracksInMemory(devtools: CDPSession): Promise<number> {
  const objectGroup = "tracks";
  const array = await devtools.send("Runtime.evaluate", { expression: "Array.prototype" });
  const { objects } = await devtools.send("Runtime.queryObjects", {
    prototypeObjectId: array.result.objectId!,
    objectGroup,
  });
  const { result } = await devtools.send("Runtime.callFunctionOn", {
    objectId: objects.objectId,
    functionDeclaration: `function () {
      const firsts = this.map((list) => list[0]);
      return new Set(firsts.filter((first) => first && Object.hasOwn(first, "landmarks"))).size;
    }`,
  });
  await devtools.send("Runtime.releaseObjectGroup", { objectGroup });
  return result.value;
}

test("a take leaves neither its camera screen nor its landmarks behind in memory", async ({
  page,
  context,
  server,
  camera,
}) => {
  const devtools = await context.newCDPSession(page);
  async function nodesInMemory(): Promise<number> {
    await page.requestGC();
    return (await devtools.send("Memory.getDOMCounters")).nodes;
  }
  async function filmToPreview(): Promise<void> {
    await button(page, "Start recording").click();
    await expect(page.getByText(/^0:(?!00|01)\d\d/)).toBeVisible();
    await button(page, "Stop recording").click();
    await expect(page.getByText("Provisional", { exact: true })).toBeVisible();
  }

  const clip = await lifterVideo({ discipline: "squat", reps: 1 });
  await camera.show(clip, { holdStartS: 0, holdEndS: 0 });
  await openAs(page, await server.athlete(), "record");
  await openCamera(page);
  await filmToPreview();
  const afterFirst = await nodesInMemory();

  for (let retake = 0; retake < 3; retake++) {
    await button(page, "Retake").click();
    await button(page, "Delete and retake").click();
    await filmToPreview();
  }
  await expect.poll(nodesInMemory).toBeLessThan(afterFirst + STRAY_NODES);
  await expect.poll(() => tracksInMemory(devtools)).toBe(1);

  const judgedTrack = page.waitForResponse(/\/track$/, PATIENTLY);
  await button(page, "Submit").click();
  await (await judgedTrack).finished();
  await button(page, "Back").click();
  await expect.poll(() => tracksInMemory(devtools)).toBe(0);
});
