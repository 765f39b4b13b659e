import type { ProgressPoint } from "@sidejudge/core";
import { describe, expect, test } from "vitest";

import { timeTicks, valueRange } from "./axes";
import { bestsByReps } from "./bests";
import { metricOf, trendOf } from "./trend";

function lift(recordedAt: string, changes: Partial<ProgressPoint> = {}): ProgressPoint {
  return {
    id: recordedAt,
    recordedAt,
    weightKg: 100,
    reps: 1,
    dots: 67.51,
    formScore: 80,
    ...changes,
  };
}

function everyOtherDay(count: number) {
  return Array.from({ length: count }, (_, index) =>
    lift(new Date(Date.UTC(2021, 0, 1 + 2 * index)).toISOString(), { weightKg: 100 + index / 10 }),
  );
}

const MAX_KG = metricOf("max", "kg");

describe("a trend", () => {
  test("takes each day's best estimate, so that warm-ups do not pull it down", () => {
    const { points } = trendOf(
      [
        lift("2027-01-04T10:00:00Z", { weightKg: 150, reps: 3 }),
        lift("2027-01-04T10:10:00Z", { weightKg: 160 }),
        lift("2027-01-06T10:00:00Z", { weightKg: 170 }),
      ],
      MAX_KG,
    );
    expect(points.map(({ value }) => value)).toEqual([165, 170]);
  });

  test("shows each lift while all are of one day", () => {
    const trend = trendOf(
      [lift("2027-01-04T18:05:00+01:00"), lift("2027-01-04T18:15:00+01:00")],
      MAX_KG,
    );
    expect(trend.points.map(({ tick }) => tick)).toEqual(["18:05", "18:15"]);
  });

  test("keeps a lift on the day it was lifted, and in the lifter's unit", () => {
    const { points } = trendOf([lift("2027-01-04T23:30:00-08:00")], metricOf("max", "lb"));
    expect(points).toMatchObject([{ label: "Mon 4 Jan 2027", value: 220.5 }]);
  });

  test("averages form, without the takes in which no rep was seen", () => {
    const monday = [90, 0, 70].map((formScore) => lift("2027-01-04T10:00:00Z", { formScore }));
    const { points } = trendOf([...monday, lift("2027-01-06T10:00:00Z")], metricOf("form", "kg"));
    expect(points[0]?.value).toBe(80);
  });

  test.each([
    [1, "Best of each day", 1],
    [10, "Best of each day", 10],
    [100, "Best of each week", 29],
    [1000, "Best of each month", 66],
  ])("of %i lifts is the %s, with a scale and dates that fit", (count, caption, pointCount) => {
    const trend = trendOf(everyOtherDay(count), MAX_KG);
    expect(trend.caption).toBe(caption);
    expect(trend.points).toHaveLength(pointCount);

    const [low, high] = valueRange(trend.points, Infinity);
    expect(trend.points.every(({ value }) => value > low && value < high)).toBe(true);
    const ticks = timeTicks(trend.points);
    expect(ticks.size).toBeLessThanOrEqual(4);
    expect([...ticks.keys()].at(-1)).toBe(trend.points.at(-1)?.timeMs);
  });
});

test("the bests run from 1 to 10 reps, and an equal weight leaves the earlier lift", () => {
  const first = lift("2027-01-04T10:00:00Z", { reps: 3 });
  const bests = bestsByReps([first, lift("2027-01-06T10:00:00Z", { reps: 3 })], "squat");
  expect(bests.map(({ reps }) => reps)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  expect(bests.filter((best) => best.lift)).toEqual([{ reps: 3, lift: first }]);
});
