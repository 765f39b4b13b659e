import { expect, test } from "vitest";

import { takeTrack } from "./takeTrack";

const PORTRAIT = { width: 720, height: 1280 };
const CAMERA_CLOCK_MS = 86_400_000;

function tracked(takenAtMs: number, delayMs = 0, size = PORTRAIT) {
  const pose = { tMs: CAMERA_CLOCK_MS + takenAtMs, landmarks: [] };
  return { pose, size, arrivedAtMs: takenAtMs + delayMs };
}

function timesOf(...frames: Parameters<typeof takeTrack>[0]) {
  return takeTrack(frames, 1000)?.frames.map(({ tMs }) => tMs);
}

test("times count from the start of the take, however late each frame was delivered", () => {
  expect(timesOf(tracked(1100, 300), tracked(1200), tracked(1270, 45))).toEqual([100, 200, 270]);
});

test("a frame that was still in the model when recording began is left out", () => {
  expect(timesOf(tracked(950), tracked(1050))).toEqual([50]);
});

test("frames from after the phone fell on its side are left out", () => {
  expect(timesOf(tracked(1100), tracked(1200, 0, { width: 1280, height: 720 }))).toEqual([100]);
});

test("an empty room gives an empty track, and a model that never ran gives none", () => {
  expect(timesOf({ ...tracked(1100), pose: null })).toEqual([]);
  expect(takeTrack([], 1000)).toBeNull();
});
