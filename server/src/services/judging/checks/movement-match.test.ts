import type { Landmark, PoseFrame } from "@sidejudge/core";
import { expect, test } from "vitest";

import { matchMovement } from "./movement-match";
import { type LifterScript, lifterTrack } from "../../../../../test/lifter";

const TRIPLE = { discipline: "squat", reps: 3 } as const;
const seen = lifterTrack({ ...TRIPLE, fps: 7 });

const framesOf = (changes: Partial<LifterScript> = {}) =>
  lifterTrack({ ...TRIPLE, ...changes }).frames;

function moved(move: (landmark: Landmark) => Partial<Landmark>): PoseFrame[] {
  return framesOf().map((frame) => ({
    ...frame,
    landmarks: frame.landmarks.map((landmark) => ({ ...landmark, ...move(landmark) })),
  }));
}

test.each([
  [15, 500],
  [10, 0],
  [3, -500],
])("the same set at %i frames a second matches, %i ms late", (fps, offsetMs) => {
  const sent = framesOf({ fps })
    .filter((_, index) => index % 7 !== 3)
    .map((frame) => ({ ...frame, tMs: frame.tMs + offsetMs }));
  expect(matchMovement(seen, sent, "squat")).toEqual({ matches: true, offsetMs });
});

test("the same set matches when the video is cropped a little closer", () => {
  const sent = moved(({ x, y }) => ({ x: 0.06 + 0.88 * x, y: 0.06 + 0.88 * y }));
  expect(matchMovement(seen, sent, "squat").matches).toBe(true);
});

test("deep reps don't match a set that was shallow", () => {
  const shallow = lifterTrack({ ...TRIPLE, reps: Array(3).fill({ depthCm: -10 }) });
  expect(matchMovement(shallow, framesOf(), "squat").matches).toBe(false);
});

test.each([
  ["slower reps", framesOf({ reps: Array(3).fill({ descentS: 2.2 }) })],
  ["a lifter who stands elsewhere", moved(({ x }) => ({ x: x + 0.25 }))],
  ["a lifter who stands still", framesOf().map(({ tMs }) => ({ ...seen.frames[0]!, tMs }))],
  ["only the first rep", framesOf().filter(({ tMs }) => tMs < 4000)],
  ["one point", moved(() => ({ x: 0, y: 0 }))],
  ["huge numbers", moved(({ y }) => ({ y: y * 1e308 }))],
])("%s: no match", (_, sent) => {
  expect(matchMovement(seen, sent, "squat").matches).toBe(false);
});
