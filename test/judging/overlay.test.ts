import { JOINT } from "@sidejudge/core";
import { barPoint, evidenceLines } from "@sidejudge/judge";
import { expect, it } from "vitest";

import { changeLandmarks, trackOf } from "./tracks";

const track = trackOf({ discipline: "squat", view: "front", reps: 1 });

it("draws a squat's depth on the thigh that shows better, against the level of its knee", () => {
  const frame = changeLandmarks(track, (_, index) =>
    index === JOINT.leftKnee ? { visibility: 0.2 } : {},
  ).frames[0]!;
  const [hip, knee] = [frame.landmarks[JOINT.rightHip]!, frame.landmarks[JOINT.rightKnee]!];
  expect(evidenceLines("squat", "depth", frame)).toMatchObject([
    { kind: "limb", from: hip, to: knee },
    { kind: "level", from: { y: knee.y }, to: { y: knee.y } },
  ]);
});

it("puts the bar on the shoulders in a squat, and in the hands in a press", () => {
  const frame = track.frames[0]!;
  expect(barPoint("squat", frame)?.y).toBeCloseTo(frame.landmarks[JOINT.leftShoulder]!.y, 4);
  expect(barPoint("ohp", frame)?.y).toBeCloseTo(frame.landmarks[JOINT.leftWrist]!.y, 4);
  expect(barPoint("ohp", { tMs: 0, landmarks: [] })).toBeNull();
});
