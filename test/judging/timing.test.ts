import { DISCIPLINES, JOINT } from "@sidejudge/core";
import { judgeLift, speedLoss } from "@sidejudge/judge";
import { describe, expect, it } from "vitest";

import {
  MAX_PHASE_ERROR_S,
  MAX_SPEED_LOSS_ERROR_POINTS,
  phaseErrorsS,
  speedLossErrorPoints,
  TIMED_REPS,
} from "./timed-set";
import { barTraceOf, changeLandmarks, noise, trackOf, verdictOf } from "./tracks";

describe.each(DISCIPLINES.flatMap((discipline) => [5, 15].map((fps) => ({ discipline, fps }))))(
  "$discipline at $fps frames a second",
  ({ discipline, fps }) => {
    const { reps } = verdictOf({ discipline, fps, reps: TIMED_REPS });

    it("has each phase within 0.15 s", () => {
      const errorsS = phaseErrorsS(discipline, reps, TIMED_REPS);
      expect(Math.max(...errorsS)).toBeLessThanOrEqual(MAX_PHASE_ERROR_S);
    });

    it("has the loss of speed within 5 points", () => {
      const errorPoints = speedLossErrorPoints(reps, TIMED_REPS);
      expect(errorPoints).toBeLessThanOrEqual(MAX_SPEED_LOSS_ERROR_POINTS);
    });
  },
);

it("times a deadlift whose knees are misread behind the plate", () => {
  const script = { discipline: "deadlift", fps: 5, reps: TIMED_REPS } as const;
  const shakyKnees = changeLandmarks(trackOf(script), ({ y }, index, { tMs }) =>
    index === JOINT.leftKnee || index === JOINT.rightKnee ? { y: y + 0.02 * noise(tMs) } : {},
  );
  const errorsS = phaseErrorsS("deadlift", verdictOf(script, shakyKnees).reps, TIMED_REPS);
  expect(Math.max(...errorsS)).toBeLessThanOrEqual(MAX_PHASE_ERROR_S);
});

it("times a grind with a sticking point from landmarks alone", () => {
  const reps = [{ descentS: 1, pauseS: 1, ascentS: 1 }];
  const script = { discipline: "squat", fps: 30, stillBeforeS: 1, reps } as const;
  const track = trackOf(script);
  // Spreads one more second around the middle of the ascent.
  const frames = track.frames.map((frame) => ({
    ...frame,
    tMs: frame.tMs + 500 * (1 + Math.tanh((frame.tMs - 3450) / 150)),
  }));
  const [rep] = verdictOf(script, { ...track, frames }).reps;
  expect(Math.abs((rep?.timing.ascentS ?? 0) - 2)).toBeLessThanOrEqual(MAX_PHASE_ERROR_S);
});

it("times a bench press by one hand where the model loses the other near the chest", () => {
  const script = { discipline: "bench", view: "diagonal", reps: TIMED_REPS } as const;
  const track = trackOf(script);
  const chest = Math.max(...track.frames.map(({ landmarks }) => landmarks[JOINT.leftWrist]!.y));
  const lostHand = changeLandmarks(track, ({ y }, index) =>
    index === JOINT.leftWrist && y > chest - 0.03 ? { y: chest + 0.09 } : {},
  );
  const errorsS = phaseErrorsS("bench", verdictOf(script, lostHand).reps, TIMED_REPS);
  expect(Math.max(...errorsS)).toBeLessThanOrEqual(MAX_PHASE_ERROR_S);
});

describe("with the bar's height in every frame", () => {
  const tempo = { descentS: 1, pauseS: 0.6, ascentS: 1 };
  const script = { discipline: "squat", reps: [tempo], stillAfterS: 3 } as const;
  const traceOf = (seen: typeof tempo) => barTraceOf({ ...script, reps: [seen] });
  function expectTempo(barTrace: ReturnType<typeof traceOf>, truth: typeof tempo) {
    const { reps } = judgeLift(trackOf({ ...script, fps: 5 }), { discipline: "squat", barTrace });
    expect(Math.max(...phaseErrorsS("squat", reps, [truth]))).toBeLessThanOrEqual(
      MAX_PHASE_ERROR_S,
    );
  }

  it("finds no pause where only the landmarks stood still", () => {
    const bounced = { descentS: 1.2, pauseS: 0, ascentS: 1.4 };
    expectTempo(traceOf(bounced), bounced);
  });

  it("does not count lifting the bar into the rack as part of the ascent", () => {
    const racked = traceOf(tempo).map(({ tMs, height }) => ({
      tMs,
      height: height + 0.04 * Math.tanh((tMs - 4400) / 150),
    }));
    expectTempo(racked, tempo);
  });

  it("is not put off by a recorder that repeats every frame", () => {
    const held = traceOf(tempo).map(({ tMs }, index, all) => ({
      tMs,
      height: all[index - (index % 2)]!.height,
    }));
    expectTempo(held, tempo);
  });

  it.each([
    ["nothing", () => 0],
    ["noise", noise],
  ])("goes by the landmarks where the picture shows %s", (_, heightAt) => {
    expectTempo(
      traceOf(tempo).map(({ tMs }) => ({ tMs, height: heightAt(tMs) })),
      tempo,
    );
  });
});

it("does not count the walk-out as part of the first descent", () => {
  const script = { discipline: "squat", reps: 1, stillBeforeS: 8 } as const;
  const nearerAtFirst = changeLandmarks(trackOf(script), ({ y }, _, { tMs }) =>
    tMs < 1500 ? { y: 1.12 * y - 0.06 } : {},
  );
  expect(verdictOf(script, nearerAtFirst).reps[0]?.timing.startMs).toBeGreaterThan(7850);
});

it("gives a single no loss of speed", () => {
  expect(speedLoss(verdictOf({ discipline: "squat", reps: 1 }).reps)).toBeNull();
});
