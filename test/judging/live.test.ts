import { type Discipline, DISCIPLINES, type PoseTrack } from "@sidejudge/core";
import { readLiveFrame, startLiveJudge } from "@sidejudge/judge/live";
import { describe, expect, it } from "vitest";

import { lifterTimeline } from "../lifter";
import { changeLandmarks, framesWhere, noise, trackOf, VIEWS } from "./tracks";

function watch(discipline: Discipline, track: PoseTrack, judge = startLiveJudge(discipline)) {
  return track.frames.map((frame) => ({
    tS: frame.tMs / 1000,
    ...readLiveFrame(judge, frame, track.width / track.height),
  }));
}

function changes<T>(values: T[]) {
  return values.filter((value, index) => value !== values[index - 1]);
}

describe.each(DISCIPLINES)("%s, live", (discipline) => {
  it.each(VIEWS.flatMap((view) => [4, 8, 18].map((fps) => ({ view, fps }))))(
    "counts a triple from the $view, on most of $fps frames a second",
    (camera) => {
      const script = { discipline, reps: 3, stillAfterS: 3, ...camera };
      const readings = watch(
        discipline,
        framesWhere(trackOf(script), (_, index) => index % 2 === 0 || noise(index) < 0.3),
      );
      expect(changes(readings.map(({ reps }) => reps))).toEqual([0, 1, 2, 3]);
      for (const { ascentEndS } of lifterTimeline(script).reps) {
        expect(readings.find(({ tS }) => tS > ascentEndS - 0.3)?.moving).toBe(true);
      }
      expect([readings[0]?.moving, readings.at(-1)?.moving]).toEqual([false, false]);
    },
  );
});

it("counts squats without a bar, but not bending down with empty hands", () => {
  const count = (discipline: Discipline) =>
    watch(discipline, trackOf({ discipline, view: "front", reps: 2, bar: false })).at(-1)?.reps;
  expect([count("squat"), count("deadlift")]).toEqual([2, 0]);
});

it("does not count unracking a squat", () => {
  expect(
    watch("squat", trackOf({ discipline: "squat", reps: [{ depthCm: -28 }, {}] })).at(-1)?.reps,
  ).toBe(1);
});

describe("the depth light", () => {
  const lights = (depthCm: number) =>
    changes(
      watch("squat", trackOf({ discipline: "squat", reps: [{ depthCm }] })).map(
        ({ light }) => light,
      ),
    );

  it("turns green below parallel", () => {
    expect(lights(5)).toEqual(["red", "amber", "green", "amber", "red"]);
  });

  it("stays amber in a high squat", () => {
    expect(lights(-10)).toEqual(["red", "amber", "red"]);
  });
});

it.each(VIEWS)("shows the knee's angle from the %s", (view) => {
  const angles = watch("squat", trackOf({ discipline: "squat", view, reps: 1 })).map(
    ({ kneeDeg }) => kneeDeg!,
  );
  expect(Math.max(...angles)).toBeGreaterThan(170);
  expect(Math.min(...angles)).toBeLessThan(60);
});

it("needs 20 visible landmarks to call the body in frame", () => {
  const inFrameWith = (count: number) => {
    const track = changeLandmarks(trackOf({ discipline: "squat", reps: 1 }), (_, index) => ({
      visibility: index < count ? 0.9 : 0.2,
    }));
    return watch("squat", track)[0]?.inFrame;
  };
  expect([inFrameWith(19), inFrameWith(20)]).toEqual([false, true]);
});

it("stays in the rep through a long pause, until the lifter is lost", () => {
  const judge = startLiveJudge("squat");
  const paused = framesWhere(
    trackOf({ discipline: "squat", reps: [{ pauseS: 6 }] }),
    (tS) => tS < 7,
  );
  expect(watch("squat", paused, judge).at(-1)?.moving).toBe(true);
  const lost = Array.from({ length: 15 }, () => readLiveFrame(judge, null, 1));
  expect(lost[0]).toMatchObject({ moving: true, light: null, kneeDeg: null, inFrame: false });
  expect(lost.at(-1)?.moving).toBe(false);
});
