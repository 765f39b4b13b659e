import { DISCIPLINES } from "@sidejudge/core";
import { speedLoss } from "@sidejudge/judge";
import { describe, expect, it } from "vitest";

import { phaseErrorsS, speedLossErrorPoints, TIMED_REPS } from "./timed-set";
import { changeLandmarks, trackOf, verdictOf } from "./tracks";

describe.each(DISCIPLINES.flatMap((discipline) => [5, 15].map((fps) => ({ discipline, fps }))))(
  "$discipline at $fps frames a second",
  ({ discipline, fps }) => {
    const { reps } = verdictOf({ discipline, fps, reps: TIMED_REPS });

    it("has each phase within 0.15 s", () => {
      expect(Math.max(...phaseErrorsS(discipline, reps))).toBeLessThanOrEqual(0.15);
    });

    it("has the loss of speed within 5 points", () => {
      expect(speedLossErrorPoints(reps)).toBeLessThanOrEqual(5);
    });
  },
);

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
