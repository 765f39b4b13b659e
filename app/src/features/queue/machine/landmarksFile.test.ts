import { LIMITS, poseFramesSchema } from "@sidejudge/core";
import { describe, expect, it } from "vitest";

import { encodeLandmarks } from "./landmarksFile";
import { lifterTrack } from "../../../../../test/lifter";

const frame = lifterTrack({ discipline: "squat", reps: 1 }).frames[40]!;

describe("encodeLandmarks", () => {
  it("drops a frame that is not a number, and moves no other by a visible amount", () => {
    const broken = { ...frame, landmarks: frame.landmarks.map((joint) => ({ ...joint, z: NaN })) };
    const sent = poseFramesSchema.parse(JSON.parse(encodeLandmarks([frame, broken])));

    expect(sent).toHaveLength(1);
    expect(sent[0]!.landmarks[25]!.y).toBeCloseTo(frame.landmarks[25]!.y, 4);
  });

  it("stays within the server's limits however fast the camera is", () => {
    const text = encodeLandmarks(Array(LIMITS.poseFrames * 2).fill(frame));

    expect(JSON.parse(text)).toHaveLength(LIMITS.poseFrames);
    expect(text.length).toBeLessThan(LIMITS.landmarksBytes);
  });
});
