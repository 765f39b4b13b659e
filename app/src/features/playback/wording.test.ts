import { expect, it } from "vitest";

import { describeMargin } from "./wording";

it.each([
  ["pass", 0.025, "height", 180, "~5 cm clear"],
  ["unclear", -0.002, "height", 180, "<1 cm short"],
  ["fail", -0.025, "height", null, "2.5% short"],
  ["pass", 6.4, "deg", null, "6° clear"],
  ["unclear", -0.2, "deg", 180, "<1° short"],
  ["unclear", null, "deg", 180, "Not measured"],
  ["unclear", 0.2, "height", 180, "Not measured"],
] as const)("describes %s by %s %s at %s cm as %s", (outcome, margin, unit, heightCm, words) => {
  expect(describeMargin(outcome, { tMs: 0, margin, unit }, heightCm)).toBe(words);
});
