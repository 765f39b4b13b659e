import { expect, test } from "vitest";

import { matchKey } from "./text";

test.each([
  ["München", "  MUNCHEN "],
  ["São  Paulo", "sao paulo"],
  ["Łódź", "lodz"],
  ["Gießen", "GIESSEN"],
  ["İzmir", "izmir"],
  ["Tromsø", "Trom\u200bso"],
  ["Gold’s", "gold's"],
])("%s matches %j", (name, typed) => {
  expect(matchKey(typed)).toBe(matchKey(name));
});

test("different names stay apart in any script", () => {
  expect(new Set(["Bern", "Berlin", "東京", "京都", "दिल्ली"].map(matchKey)).size).toBe(5);
});
