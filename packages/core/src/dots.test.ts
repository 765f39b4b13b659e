import { readFileSync } from "node:fs";

import { parse } from "csv-parse/sync";
import { expect, test } from "vitest";

import { dotsPoints } from "./dots";
import { HAS_SHARED_MATERIAL, sharedPath } from "../../../test/shared-material";

test("a 200 kg squat at 83 kg is 135.02", () => {
  expect(dotsPoints("male", 83, 200)).toBe(135.02);
});

test.each([
  ["male", 30, 40, 41],
  ["male", 250, 210, 205],
  ["female", 30, 40, 41],
  ["female", 250, 150, 140],
] as const)("a %s lifter of %d kg counts as %d kg", (sex, outside, limit, inside) => {
  expect(dotsPoints(sex, outside, 500)).toBe(dotsPoints(sex, limit, 500));
  expect(dotsPoints(sex, inside, 500)).not.toBe(dotsPoints(sex, limit, 500));
});

test.skipIf(!HAS_SHARED_MATERIAL)("equals 3,000 values that OpenPowerlifting published", () => {
  const results = parse(readFileSync(sharedPath("data/openpowerlifting.csv")), {
    columns: true,
    cast: true,
  });
  const differing = results.filter(
    ({ sex, bodyweightKg, totalKg, dots }) =>
      dotsPoints(sex === "F" ? "female" : "male", bodyweightKg, totalKg) !== dots,
  );
  expect(results).toHaveLength(3000);
  expect(differing).toEqual([]);
});
