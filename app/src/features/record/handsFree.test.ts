import { DISCIPLINES } from "@sidejudge/core";
import { readLiveFrame, startLiveJudge } from "@sidejudge/judge/live";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { followSet, type HandsFree, type Sight, stepHandsFree, waitForLifter } from "./handsFree";
import { lifterTrack } from "../../../../test/lifter";

const TICK_MS = 100;
const STANDING: Sight = { framing: "whole", light: "red", reps: 0, moving: false };

/** What the camera sees, and for how many seconds. */
type Scene = [seconds: number, sight: Partial<Sight> | null];

/** Each cue with the second at which it came. */
function play(state: HandsFree, scenes: Scene[]) {
  const heard: [string, number][] = [];
  const sights = scenes.flatMap(([seconds, sight]) =>
    Array.from({ length: Math.round((seconds * 1000) / TICK_MS) }, () => sight),
  );
  sights.forEach((sight, tick) => {
    const step = stepHandsFree(state, tick * TICK_MS, sight && { ...STANDING, ...sight });
    state = step.state;
    for (const cue of step.cues) {
      heard.push([cue.kind === "say" ? cue.text : cue.kind, (tick * TICK_MS) / 1000]);
    }
  });
  return heard;
}

/** Reps of three seconds, each followed by its rest. */
function set(...restsS: number[]): Scene[] {
  return restsS.flatMap((restS, reps): Scene[] => [
    [1, { reps, moving: true }],
    [1, { reps, moving: true, light: "green" }],
    [1, { reps, moving: true }],
    [restS, { reps: reps + 1 }],
  ]);
}

function stopTime(plannedReps: number | null, scenes: Scene[]) {
  return play(followSet(0, STANDING, plannedReps), scenes).find(([cue]) => cue === "stop")?.[1];
}

describe("before the set", () => {
  test("talks the lifter into the frame, and starts once they stand in it", () => {
    const scenes: Scene[] = [
      [6, { framing: "tooClose" }],
      [3, { framing: "offCentre" }],
      [5, {}],
    ];
    expect(play(waitForLifter(0), scenes)).toEqual([
      ["Step back so your whole body is in frame", 1],
      ["Move to the middle of the frame", 7],
      ["start", 10],
    ]);
  });

  test("does not start for someone who walks past", () => {
    const scenes: Scene[] = [
      [0.8, {}],
      [0.8, { framing: "nobody" }],
      [0.8, {}],
    ];
    expect(play(waitForLifter(0), scenes)).toEqual([]);
  });

  test("starts at once when a rep begins", () => {
    expect(play(waitForLifter(0), set(1))).toEqual([["start", 0]]);
  });

  test("counts down to the start without the pose model", () => {
    expect(play(waitForLifter(0), [[30, null]])).toEqual([
      ["3", 17],
      ["2", 18],
      ["1", 19],
      ["start", 20],
    ]);
  });
});

describe("during the set", () => {
  test("sounds at depth, counts aloud, and stops a few seconds after the last rep", () => {
    expect(play(followSet(0, STANDING, 2), set(1, 20))).toEqual([
      ["tone", 1],
      ["1", 3],
      ["tone", 5],
      ["2", 7],
      ["stop", 14],
      ["Set recorded", 14],
    ]);
  });

  test("sounds once for a light that flickers at parallel", () => {
    const lights = ["green", "amber", "green", "amber"] as const;
    const scenes = lights.map((light): Scene => [0.2, { light, moving: true }]);
    expect(play(followSet(0, STANDING, 1), scenes)).toEqual([["tone", 0]]);
  });

  test("does not count the warm-up reps from before recording", () => {
    const state = followSet(0, { ...STANDING, reps: 4 }, 3);
    expect(play(state, [[1, { reps: 5 }]])).toEqual([["1", 0]]);
  });

  test("never stops between reps, with rests of up to 15 seconds", () => {
    const rests = fc.array(fc.integer({ min: 1, max: 15 }), { maxLength: 9 });
    const property = fc.property(rests, (restsS) => {
      const lastRepEndS = restsS.reduce((sum, restS) => sum + 3 + restS, 3);
      expect(stopTime(restsS.length + 1, set(...restsS, 30))).toBeGreaterThan(lastRepEndS);
    });
    fc.assert(property, { seed: 1, numRuns: 50 });
  });

  test("waits through a long set-up, and warns before the time limit", () => {
    expect(play(followSet(0, STANDING, 1), [[89, {}]])).toEqual([["20 seconds left", 70]]);
  });

  test("waits while someone blocks the view", () => {
    expect(stopTime(3, [...set(1), [20, { reps: 1, framing: "nobody" }]])).toBeUndefined();
  });

  test("films a slow rep beyond the plan", () => {
    const extra: Scene = [12, { reps: 1, moving: true }];
    expect(stopTime(1, [...set(5), extra, [30, { reps: 2 }]])).toBe(26);
  });

  test("ends a set that fell short, after a longer wait", () => {
    expect(stopTime(2, set(60))).toBe(19);
  });

  test("leaves a take that was started by hand running", () => {
    expect(stopTime(null, set(1, 60))).toBeUndefined();
  });

  test.each(DISCIPLINES)("follows the live judge through a drawn %s triple", (discipline) => {
    const { frames, width, height } = lifterTrack({ discipline, reps: 3, fps: 1000 / TICK_MS });
    const walkedOff = Array.from({ length: 150 }, () => null);
    const judge = startLiveJudge(discipline);
    const [first, ...sights] = [...frames, ...walkedOff].map((frame) =>
      readLiveFrame(judge, frame, width / height),
    );
    const heard = play(
      followSet(0, { ...STANDING, ...first }, 3),
      sights.map((sight) => [TICK_MS / 1000, sight]),
    );
    const words = heard.map(([cue]) => cue).filter((cue) => cue !== "tone");
    expect(words).toEqual(["1", "2", "3", "stop", "Set recorded"]);
  });
});
