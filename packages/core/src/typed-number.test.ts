import { expect, test } from "vitest";

import { typedBodyweight, typedLoad } from "./typed-number";

test.each(["102,5", "102.5", " 102.5 ", "102,50", "\u00a0102.5", "１０２．５", "١٠٢٫٥"])(
  "%j is 102.5 kg",
  (typed) => {
    expect(typedLoad("kg").parse(typed)).toBe(102.5);
  },
);

test("pounds are kept as exact kilograms", () => {
  expect(typedLoad("lb").parse("225")).toBeCloseTo(102.05828325, 10);
});

test.each([
  ["", "kg", "Enter the weight."],
  ["heavy", "kg", "Weight must be a number, such as 102.5."],
  ["1e2", "kg", "Weight must be a number, such as 102.5."],
  ["-20", "kg", "Weight must be a number, such as 102.5."],
  ["10.2.5", "kg", "Weight must be a number, such as 102.5."],
  ["0.5", "kg", "Weight must be between 1 and 600 kg."],
  ["600.5", "kg", "Weight must be between 1 and 600 kg."],
  ["1323", "lb", "Weight must be between 2.3 and 1322.7 lb."],
  ["1,005", "lb", expect.stringContaining("thousands or decimals")],
] as const)("%j in %s is refused with its cause", (typed, unit, message) => {
  expect(
    typedLoad(unit)
      .safeParse(typed)
      .error?.issues.map((issue) => issue.message),
  ).toEqual([message]);
});

test("bodyweight has its own limits", () => {
  expect(typedBodyweight("kg").safeParse("29,9").error?.issues[0].message).toBe(
    "Bodyweight must be between 30 and 250 kg.",
  );
  expect(typedBodyweight("kg").parse("250")).toBe(250);
});
