import { JOINT, type PoseTrack } from "@sidejudge/core";
import { judgeLift } from "@sidejudge/judge";
import { readLiveFrame, startLiveJudge } from "@sidejudge/judge/live";
import { describe, expect, it } from "vitest";

import { lifterTimeline } from "../lifter";
import { barTraceOf, callsOf, changeLandmarks, trackOf, verdictOf } from "./tracks";

const HIP_OF: Record<number, number> = {
  [JOINT.leftKnee]: JOINT.leftHip,
  [JOINT.rightKnee]: JOINT.rightHip,
};

function following(track: PoseTrack, joint: number, atX: number) {
  return changeLandmarks(track, ({ x }, _, { landmarks }) => ({
    x: x - landmarks[joint]!.x + atX,
  }));
}

/** As the model does, this puts a knee where its thigh leaves the picture, and guesses at the feet. */
function withKneesFoldedIn(track: PoseTrack) {
  return changeLandmarks(track, (mark, index, { landmarks }) => {
    if (index > JOINT.rightKnee) return { visibility: 0.3 };
    const hip = landmarks[HIP_OF[index]!];
    const x = Math.min(Math.max(mark.x, 0.01), 0.99);
    if (!hip || x === mark.x) return {};
    return { x, y: hip.y + ((mark.y - hip.y) * (x - hip.x)) / (mark.x - hip.x) };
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

  it("gets no pass from knees that leave it for a moment", () => {
    const high = { discipline: "squat", view, reps: [{ depthCm: -8, pauseS: 1 }] } as const;
    const whole = trackOf(high);
    const cut = withKneesFoldedIn(following(whole, JOINT.leftHip, inset(0.08)));
    const bottomMs = (lifterTimeline(high).reps[0]!.ascentStartS - 0.5) * 1000;
    const frames = whole.frames.map((frame, index) =>
      Math.abs(frame.tMs - bottomMs) < 200 ? cut.frames[index]! : frame,
    );

    expect(verdictOf(high, { ...whole, frames }).reps).toMatchObject([{ depth: "unclear" }]);
  });

  it("passes with knees that are only just inside", () => {
    const deep = { discipline: "squat", view, reps: 1 } as const;
    const track = following(trackOf(deep), JOINT.leftKnee, inset(0.04));

    expect(verdictOf(deep, track).reps).toMatchObject([{ depth: "pass" }]);
    expect(lightsOf(track)).toContain("green");
  });
});

it("verifies a squat from the front, whose thighs are end-on, though a knee is near the edge", () => {
  const deep = { discipline: "squat", view: "front", reps: 1 } as const;
  const track = following(trackOf(deep), JOINT.rightKnee, 0.06);

  expect(verdictOf(deep, track).verified).toBe(true);
  expect(lightsOf(track)).toContain("green");
});

it("keeps a rep of doubtful depth, though the bar's trace misses it", () => {
  const double = { discipline: "squat", reps: 2 } as const;
  const track = withKneesFoldedIn(following(trackOf(double), JOINT.leftHip, 0.08));
  const barTrace = barTraceOf({ ...double, reps: 1, stillAfterS: 6 });

  const { reps } = judgeLift(track, { discipline: "squat", barTrace });

  expect(reps).toMatchObject([{ depth: "unclear" }, { depth: "unclear" }]);
});

it("gives no depth to hips that are read as being on the floor", () => {
  const deep = { discipline: "squat", reps: [{ depthCm: 5, pauseS: 1 }] } as const;
  const track = changeLandmarks(trackOf(deep), ({ x, y }, index, { landmarks }) => {
    const [hip, knee] = [landmarks[JOINT.leftHip]!, landmarks[JOINT.leftKnee]!];
    const isMisread = hip.y > knee.y - 0.02 && index <= JOINT.rightHip;
    return isMisread ? { x: x + knee.x - hip.x, y: y + 0.15 } : {};
  });

  expect(verdictOf(deep, track).reps).toMatchObject([{ depth: "unclear" }]);
});

it("counts deadlifts that end with the head above the picture, but passes no lockout", () => {
  const double = { discipline: "deadlift", reps: 2 } as const;
  const track = trackOf(double);
  const highest = Math.min(
    ...track.frames.map(({ landmarks }) => landmarks[JOINT.leftShoulder]!.y),
  );
  const cropped = changeLandmarks(track, ({ y }) => ({ y: y - highest + 0.01 }));

  expect(callsOf(verdictOf(double, cropped))).toEqual(["pass unclear", "pass unclear"]);
});
