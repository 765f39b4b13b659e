import { judgeLift } from "@sidejudge/judge";
import { expect, it } from "vitest";

import type { LifterScript, RepScript } from "../lifter";
import { barTraceOf, callsOf, trackOf } from "./tracks";

const bench = (reps: RepScript[]): LifterScript => ({
  discipline: "bench",
  view: "diagonal",
  reps,
});

/** The calls where the landmarks show one set and the picture another. */
function callsFor(read: RepScript[], seen: LifterScript) {
  const barTrace = barTraceOf(seen);
  return callsOf(judgeLift(trackOf(bench(read)), { discipline: "bench", barTrace }));
}

it("counts no short rep in which the bar stayed still", () => {
  const single = { ...bench([{}]), stillAfterS: 4 };
  expect(callsFor([{}, { depthCm: -15 }], single)).toEqual(["pass pass"]);
});

it("counts one rep where the bar rose all through a misread swing", () => {
  const grind = bench([{ ascentS: 4.2 }]);
  expect(callsFor([{ lockout: false }, {}], grind)).toEqual(["pass pass"]);
});

it("keeps the short and the missed reps that the picture shows", () => {
  const set: RepScript[] = [{}, { depthCm: -24 }, { faults: ["missed"], ascentS: 2 }];
  expect(callsFor(set, bench(set))).toEqual(["pass pass", "fail pass", "pass fail"]);
});

it("keeps a full rep that the picture does not show", () => {
  const single = { ...bench([{}]), stillAfterS: 4 };
  expect(callsFor([{}, {}], single)).toEqual(["pass pass", "pass pass"]);
});
