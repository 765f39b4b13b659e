import { JOINT, type PoseTrack } from "@sidejudge/core";
import { readLiveFrame, startLiveJudge } from "@sidejudge/judge/live";
import { describe, expect, it } from "vitest";

import { changeLandmarks, trackOf, verdictOf } from "./tracks";

const HIP_OF: Record<number, number> = {
  [JOINT.leftKnee]: JOINT.leftHip,
  [JOINT.rightKnee]: JOINT.rightHip,
};

function following(track: PoseTrack, joint: number, atX: number) {
  return changeLandmarks(track, ({ x }, _, { landmarks }) => ({
    x: x - landmarks[joint]!.x + atX,
  }));
}

/** As the model does, this puts a knee where its thigh leaves the picture. */
function withKneesFoldedIn(track: PoseTrack) {
  return changeLandmarks(track, (knee, index, { landmarks }) => {
    const hip = landmarks[HIP_OF[index]!];
    const x = Math.min(Math.max(knee.x, 0.01), 0.99);
    if (!hip || x === knee.x) return {};
    return { x, y: hip.y + ((knee.y - hip.y) * (x - hip.x)) / (knee.x - hip.x) };
  });
}

function lightsOf({ frames, width, height }: PoseTrack) {
  const judge = startLiveJudge("squat");
  return frames.map((frame) => readLiveFrame(judge, frame, width / height).light);
}

describe.each([
  { edge: "left", view: 90, inset: (x: number) => x },
  { edge: "right", view: 270, inset: (x: number) => 1 - x },
])("a squat at the picture's $edge edge", ({ view, inset }) => {
  it("gets no pass and no green light from knees that have left the picture", () => {
    const high = { discipline: "squat", view, reps: [{ depthCm: -8 }] } as const;
    const track = withKneesFoldedIn(following(trackOf(high), JOINT.leftHip, inset(0.08)));

    expect(verdictOf(high).reps).toMatchObject([{ depth: "fail" }]);
    expect(verdictOf(high, track).reps).toMatchObject([{ depth: "unclear" }]);
    expect(lightsOf(track)).not.toContain("green");
  });

  it("passes with knees that are only just inside", () => {
    const deep = { discipline: "squat", view, reps: 1 } as const;
    const track = following(trackOf(deep), JOINT.leftKnee, inset(0.04));

    expect(verdictOf(deep, track).reps).toMatchObject([{ depth: "pass" }]);
    expect(lightsOf(track)).toContain("green");
  });
});
