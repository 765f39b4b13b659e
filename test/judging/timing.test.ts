import { DISCIPLINES } from "@sidejudge/core";
import { speedLoss } from "@sidejudge/judge";
import { describe, expect, it } from "vitest";

import { verdictOf } from "./tracks";

const REPS = [
  { descentS: 1, pauseS: 0.3, ascentS: 1 },
  { descentS: 2, pauseS: 1.2, ascentS: 1.3 },
  { descentS: 1.4, pauseS: 0, ascentS: 2 },
];

describe.each(DISCIPLINES.flatMap((discipline) => [5, 15].map((fps) => ({ discipline, fps }))))(
  "$discipline at $fps frames a second",
  ({ discipline, fps }) => {
    const { reps } = verdictOf({ discipline, fps, reps: REPS });

    it.each(["descentS", "pauseS", "ascentS"] as const)("has each %s within 0.15 s", (phase) => {
      // A lift that starts at the bottom has no pause before its first rep.
      const first =
        phase === "pauseS" && (discipline === "deadlift" || discipline === "ohp") ? 1 : 0;
      const errors = REPS.map((rep, index) =>
        Math.abs((reps[index]?.timing[phase] ?? Infinity) - rep[phase]),
      );
      expect(Math.max(...errors.slice(first))).toBeLessThanOrEqual(0.15);
    });

    it("has the loss of speed within 5 points", () => {
      expect(Math.abs(speedLoss(reps)! - 0.5)).toBeLessThanOrEqual(0.05);
    });
  },
);

it("gives a single no loss of speed", () => {
  expect(speedLoss(verdictOf({ discipline: "squat", reps: 1 }).reps)).toBeNull();
});
