import { expect, test } from "vitest";

import { fitPicture } from "./pictureFit";

const STAGE = { width: 360, height: 560 };
const PORTRAIT = { width: 720, height: 1280 };
const LANDSCAPE = { width: 1280, height: 720 };

function fit(size: typeof STAGE, turnDeg = 0) {
  return fitPicture({ size, turnDeg, mirrored: false }, STAGE);
}

test("a portrait picture fills the stage and keeps its shape", () => {
  expect(fit(PORTRAIT).preview).toEqual({ width: 360, height: 640 });
});

test("a landscape picture is shown whole", () => {
  expect(fit(LANDSCAPE).preview).toEqual({ width: 360, height: 202.5 });
});

test.each([90, -90])("on a phone turned by %d° the overlay's box lies across it", (turnDeg) => {
  expect(fit(LANDSCAPE, turnDeg)).toEqual({
    preview: { width: 360, height: 640 },
    upright: { width: 640, height: 360 },
  });
});
