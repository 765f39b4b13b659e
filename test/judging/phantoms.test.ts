import { judgeLift } from "@sidejudge/judge";
import { expect, it } from "vitest";

import type { LifterScript, RepScript } from "../lifter";
import { barTraceOf, callsOf, trackOf, verdictOf } from "./tracks";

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

it("keeps a high rep after a lockout, though the picture missed its way down", () => {
  const squats: LifterScript = { discipline: "squat", reps: [{}, {}, { depthCm: -12 }] };
  const { startMs } = verdictOf(squats).reps[2]!.timing;
  let height = 0;
  const barTrace = barTraceOf(squats).map((point, index, trace) => {
    const rise = point.height - (trace[index - 1] ?? point).height;
    height += point.tMs > startMs ? Math.max(0, rise) : rise;
    return { tMs: point.tMs, height };
  });

  const verdict = judgeLift(trackOf(squats), { discipline: "squat", claimedReps: 2, barTrace });

  expect(callsOf(verdict)).toEqual(["pass pass", "pass pass", "fail pass"]);
  expect(verdict.verified).toBe(false);
});

it.each([1, -1])("keeps every rep where the picture only drifts, by %i a second", (drift) => {
  const track = trackOf(bench([{ lockout: false }, {}, { depthCm: -24 }]));
  const barTrace = track.frames.map(({ tMs }) => ({ tMs, height: (drift * tMs) / 1000 }));
  expect(callsOf(judgeLift(track, { discipline: "bench", barTrace }))).toEqual([
    "pass fail",
    "pass pass",
    "fail pass",
  ]);
});
