import { expect, it } from "vitest";

import { estimatedMaxKg } from "./one-rep-max";

it.each([
  [200, 1, 200],
  [150, 3, 165],
  [120, 10, 160],
])("estimates %d kg for %d as a single of %d kg", (weightKg, reps, singleKg) => {
  expect(estimatedMaxKg({ weightKg, reps })).toBeCloseTo(singleKg);
});
