import { RAISED_AFTER_POSTING, toKilograms, UNITS } from "@sidejudge/core";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { correctionSchema, typedClaim } from "./correction";

const POSTED = { weightKg: 120, reps: 3, postedAt: "2027-01-04T18:00:00Z" };

describe("correctionSchema", () => {
  it.each(["102,5", "102.5", " 102.5 "])("reads %j as 102.5", (weightKg) => {
    expect(correctionSchema(POSTED, "kg").parse({ weightKg, reps: " 3" })).toEqual({
      weightKg: 102.5,
      reps: 3,
    });
  });

  it("reads a weight in the lifter's unit", () => {
    const { weightKg } = correctionSchema(POSTED, "lb").parse({ weightKg: "225", reps: "3" });
    expect(weightKg).toBe(toKilograms(225, "lb"));
  });

  it("changes no weight that is saved as it was shown", () => {
    const weights = fc.double({ min: 1, max: 600, noNaN: true });
    fc.assert(
      fc.property(weights, fc.constantFrom(...UNITS), (weightKg, unit) => {
        const lift = { ...POSTED, weightKg };
        expect(correctionSchema(lift, unit).parse(typedClaim(lift, unit))).toEqual({
          weightKg,
          reps: 3,
        });
      }),
      {
        seed: 1,
        examples: [
          [101.25, "kg"],
          [100, "lb"],
          [600, "lb"],
          [1, "lb"],
        ],
      },
    );
  });

  it("lets the numbers rise only until the lift is posted", () => {
    const raised = { weightKg: "125", reps: "4" };
    expect(correctionSchema({ ...POSTED, postedAt: null }, "kg").parse(raised)).toEqual({
      weightKg: 125,
      reps: 4,
    });
    expect(correctionSchema(POSTED, "kg").safeParse(raised).error?.issues).toMatchObject([
      { path: ["weightKg"], message: RAISED_AFTER_POSTING },
      { path: ["reps"], message: RAISED_AFTER_POSTING },
    ]);
  });

  it("names what is wrong with each field", () => {
    const { error } = correctionSchema(POSTED, "kg").safeParse({ weightKg: "heavy", reps: "2.5" });
    expect(error?.issues).toMatchObject([
      { path: ["weightKg"], message: "Weight must be a number, such as 102.5." },
      { path: ["reps"], message: "Reps must be a whole number." },
    ]);
  });
});
