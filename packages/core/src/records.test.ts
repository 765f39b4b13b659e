import { expect, test } from "vitest";

import { recordHolders } from "./records";

function lift(id, discipline, reps, weightKg, day) {
  return { id, discipline, reps, weightKg, recordedAt: new Date(2027, 0, day) };
}

function holders(lifts) {
  return recordHolders(lifts)
    .map(({ id }) => id)
    .sort();
}

test("each discipline and rep count has its own record", () => {
  const lifts = [
    lift("a", "squat", 1, 180, 1),
    lift("b", "squat", 1, 200, 2),
    lift("c", "squat", 3, 170, 3),
    lift("d", "bench", 1, 120, 4),
  ];
  expect(holders(lifts)).toEqual(["b", "c", "d"]);
});

test("an equal weight leaves the record with the earlier lift, in any order", () => {
  const lifts = [lift("later", "squat", 1, 200, 9), lift("sooner", "squat", 1, 200, 2)];
  expect(holders(lifts)).toEqual(["sooner"]);
  expect(holders(lifts.toReversed())).toEqual(["sooner"]);
});
