import { expect, test } from "vitest";

import { traceBar } from "./bar-trace";
import { MINIATURE_SIDE } from "../../video";

const BOXES = [{ tMs: 0, left: 0.35, top: 0.3, right: 0.65, bottom: 0.7 }];

/** A dark plate before a striped wall. Each frame gives how far the plate, and all of the picture, rose. */
async function riseOf(frames: { plate: number; picture: number }[], boxes = BOXES) {
  const read = async (index: number) =>
    Uint8Array.from({ length: MINIATURE_SIDE ** 2 }, (_, at) => {
      const { plate, picture } = frames[index]!;
      const [x, y] = [at % MINIATURE_SIDE, Math.floor(at / MINIATURE_SIDE) + picture];
      const uncovered = 1 / (1 + Math.exp(10 - Math.hypot(x - 48, y + plate - 48)));
      return 20 + uncovered * (150 + 30 * Math.sin(y / 3));
    });
  const trace = await traceBar({ timesMs: frames.map((_, index) => 33 * index), read }, boxes);
  return trace.at(-1)!.height;
}

const moving = (plate: number, picture: number) =>
  [0, 1, 2, 3, 4].map((step) => ({ plate: plate * step, picture: picture * step }));

const ONE_PIXEL = await riseOf(moving(1, 0));

test("follows a plate up and down", async () => {
  expect(ONE_PIXEL).toBeGreaterThan(0);
  expect((await riseOf(moving(0.2, 0))) / (await riseOf(moving(0.4, 0)))).toBeCloseTo(0.5, 1);
  expect((await riseOf(moving(1, 0).toReversed())) / ONE_PIXEL).toBeCloseTo(-1, 1);
});

test("keeps most of the rise where a misplaced hand puts more of the room in the box", async () => {
  const rise = await riseOf(moving(1, 0), [{ ...BOXES[0]!, left: 0, bottom: 1 }]);
  expect(rise / ONE_PIXEL).toBeGreaterThan(0.6);
});

test("does not take a camera that tilts for a bar that moves", async () => {
  expect(Math.abs(await riseOf(moving(0, 1))) / ONE_PIXEL).toBeLessThan(0.1);
});

test("reads no movement for a bar outside the picture", async () => {
  expect(await riseOf(moving(1, 0), [{ ...BOXES[0]!, top: -0.5, bottom: -0.1 }])).toBe(0);
});
