import { lifterVideo } from "../lifter";
import { button } from "./controls";
import { openCamera } from "./recording";
import { expect, openAs, test } from "./support";

/** A camera screen that stays in memory holds over 200. */
const STRAY_NODES = 100;

test("a take leaves no camera screen behind in memory", async ({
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
});
