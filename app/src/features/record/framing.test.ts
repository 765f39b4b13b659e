import { expect, test } from "vitest";

import { framingOf } from "./framing";
import { lifterTrack } from "../../../../test/lifter";

const standing = lifterTrack({ discipline: "squat", reps: 1 }).frames[0]!;

function shifted(byX: number, byY: number) {
  const landmarks = standing.landmarks.map((at) => ({ ...at, x: at.x + byX, y: at.y + byY }));
  return { ...standing, landmarks };
}

test.each([
  ["a lifter in full view", standing, true, "whole"],
  ["an empty frame", null, false, "nobody"],
  ["too few visible landmarks", standing, false, "tooClose"],
  ["feet below the frame, though the model calls them visible", shifted(0, 0.3), true, "tooClose"],
  ["a lifter at the edge", shifted(0.55, 0), true, "offCentre"],
])("framing of %s", (_, pose, enoughVisible, framing) => {
  expect(framingOf(pose, enoughVisible)).toBe(framing);
});
