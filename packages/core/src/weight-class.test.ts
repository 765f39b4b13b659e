import { expect, test } from "vitest";

import { weightClassOf } from "./weight-class";

test.each([
  ["male", 30, "59"],
  ["male", 83, "83"],
  ["male", 83.01, "93"],
  ["male", 120, "120"],
  ["male", 120.01, "120+"],
  ["female", 47, "47"],
  ["female", 63.04, "69"],
  ["female", 84, "84"],
  ["female", 250, "84+"],
] as const)("a %s lifter of %d kg is in class %s", (sex, bodyweightKg, expected) => {
  expect(weightClassOf(sex, bodyweightKg)).toBe(expected);
});
