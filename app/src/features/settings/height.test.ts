import { expect, test } from "vitest";

import { shownHeight, typedHeight } from "./height";

test("a height reads back as it was typed, in either unit", () => {
  expect(typedHeight("kg").parse(" 180,5 ")).toBe(180.5);
  expect(typedHeight("lb").parse("70")).toBeCloseTo(177.8);
  expect(shownHeight(177.8, "lb")).toBe(70);
});

test("a blank height removes it", () => {
  expect(typedHeight("kg").parse(" ")).toBeNull();
});

test("metres or feet get the range in the unit that is asked for", () => {
  expect(() => typedHeight("kg").parse("1.80")).toThrow("between 100 and 250 cm");
  expect(() => typedHeight("lb").parse("5.10")).toThrow("between 40 and 98 in");
});
