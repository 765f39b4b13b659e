import { expect, it } from "vitest";

import { describeMargin } from "./wording";

it.each([
  [0.025, "height", 180, "~5 cm clear"],
  [-0.002, "height", 180, "<1 cm short"],
  [-0.025, "height", null, "2.5% short"],
  [6.4, "deg", null, "6° clear"],
  [-0.2, "deg", 180, "<1° short"],
  [null, "deg", 180, "Not measured"],
] as const)("describes a margin of %s %s at %s cm as %s", (margin, unit, heightCm, words) => {
  expect(describeMargin({ tMs: 0, margin, unit }, heightCm)).toBe(words);
});
