import { COUNTRIES } from "@sidejudge/core";
import { expect, test } from "vitest";

import { findCountries } from "./findCountries";

test.each([
  [" GERM ", "DE"],
  ["de", "DE"],
  ["méxico", "MX"],
  ["oman", "OM"],
  ["zealand", "NZ"],
])("%j finds %s first", (typed, code) => {
  expect(findCountries(typed)[0]?.code).toBe(code);
});

test("nothing typed lists each country once", () => {
  expect(findCountries("")).toHaveLength(COUNTRIES.length);
});
