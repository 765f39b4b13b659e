import { LIMITS, poseFramesSchema } from "@sidejudge/core";
import fc from "fast-check";
import { expect, test } from "vitest";

import { parseDeviceFrames } from "./device-frames";
import { lifterTrack } from "../../../../../test/lifter";
import { BadMediaError } from "../../video";

const [first, second] = lifterTrack({ discipline: "squat", reps: 1 }).frames;

test("puts frames in time order", () => {
  const frames = parseDeviceFrames(JSON.stringify([second, first]));
  expect(frames.map(({ tMs }) => tMs)).toEqual([first!.tMs, second!.tMs]);
});

test("takes as many whole frames as the limit allows", () => {
  const text = `[${Array(LIMITS.poseFrames).fill(JSON.stringify(first))}]`;
  expect(parseDeviceFrames(text).length).toBe(LIMITS.poseFrames);
});

test.each([
  ["cut-off text", "not valid JSON", () => '[{"tMs":'],
  ["no list", "expected array", () => "{}"],
  [
    "a missing landmark",
    "must have 33 landmarks (frame 2, landmarks)",
    () => JSON.stringify([first, { ...second, landmarks: second!.landmarks.slice(1) }]),
  ],
  ["many frames", "at most 6000 frames", () => `[${"{},".repeat(1e5)}{}]`],
  ["millions of frames", "at most 6000 frames", () => `[${"{},".repeat(8e6)}{}]`],
  ["a million landmarks", "33 landmarks", () => `[{"landmarks":[${"0,".repeat(1e6)}0]}]`],
  ["endless nesting", "at most 6000 frames", () => "[".repeat(2e7)],
])("refuses %s: %s", (_, cause, text) => {
  expect(() => parseDeviceFrames(text())).toThrow(cause);
});

test("any damage gives valid frames or a refusal", () => {
  const whole = JSON.stringify([first, second]);
  const patch = fc.oneof(fc.string(), fc.json(), fc.constantFrom("e999", "null", "-"));
  const damaged = fc
    .tuple(fc.nat(whole.length), fc.nat(40), patch)
    .map(([at, length, text]) => whole.slice(0, at) + text + whole.slice(at + length));
  const property = fc.property(fc.oneof(damaged, fc.json()), (text) => {
    try {
      return poseFramesSchema.safeParse(parseDeviceFrames(text)).success;
    } catch (error) {
      return error instanceof BadMediaError;
    }
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
