import { DateTime } from "luxon";
import { expect, test } from "vitest";

import { formatAgo, formatClock, formatCount, formatDay, formatPlace, initialsOf } from "./format";

test("a lift recorded on Monday night in Los Angeles is dated Monday", () => {
  expect(formatDay("2027-01-04T23:30:00-08:00")).toBe("Mon 4 Jan 2027");
});

test.each([
  ["2027-03-10T12:00:30Z", "Just now"],
  ["2027-03-10T11:00:01Z", "59 min ago"],
  ["2027-03-10T11:00:00Z", "1 h ago"],
  ["2027-03-04T11:00:00Z", "6 d ago"],
  ["2027-03-01T12:00:00Z", "1 Mar"],
  ["2026-12-24T12:00:00Z", "24 Dec 2026"],
])("at noon on 10 March 2027, %s reads %s", (instant, expected) => {
  expect(formatAgo(instant, DateTime.utc(2027, 3, 10, 12))).toBe(expected);
});

test("clocks and counts never round up", () => {
  expect([0, 59.9, 90].map(formatClock)).toEqual(["0:00", "0:59", "1:30"]);
  expect([999, 1299, 999_999, 3e6].map(formatCount)).toEqual(["999", "1.2k", "999.9k", "3M"]);
});

test("a place reads well without a town", () => {
  expect(formatPlace({ town: "Köln", country: "DE" })).toBe("Köln · Germany");
  expect(formatPlace({ town: null, country: "DE" })).toBe("Germany");
});

test("initials keep whole characters", () => {
  expect(["åse marie berg", "Kim", "💪 Sam"].map(initialsOf)).toEqual(["ÅM", "K", "💪S"]);
});
