import { DISCIPLINES, JOINT, verdictSchema } from "@sidejudge/core";
import { decidingSpans, judgeLift, withClaimedReps, withConditions } from "@sidejudge/judge";
import { describe, expect, it } from "vitest";

import { lifterTimeline } from "../lifter";
import {
  callsOf,
  changeLandmarks,
  faultsOf,
  framesWhere,
  inSuccession,
  trackOf,
  unmetOf,
  verdictOf,
  VIEWS,
} from "./tracks";

const SHORT_CM = { squat: -10, bench: -24, deadlift: -25, ohp: -10 };
const PRAISE = {
  squat: "You hit depth and stood tall on every rep.",
  bench: "You brought the bar to your chest and locked out on every rep.",
  deadlift: "You pulled from the floor and locked out on every rep.",
  ohp: "You pressed from below the chin and locked out overhead on every rep.",
};

describe.each(DISCIPLINES)("%s", (discipline) => {
  describe.each(VIEWS)("from the %s", (view) => {
    it("verifies a clean triple, and says what went well", () => {
      const verdict = verdictOf({ discipline, view, reps: 3 });
      expect(callsOf(verdict)).toEqual(["pass pass", "pass pass", "pass pass"]);
      expect(verdictSchema.parse(verdict)).toMatchObject({ score: 100, verified: true });
      expect(verdict.feedback[0]).toEqual({ severity: "info", text: PRAISE[discipline] });
    });

    it("fails the one short rep", () => {
      const verdict = verdictOf({
        discipline,
        view,
        reps: [{}, { depthCm: SHORT_CM[discipline] }, {}],
      });
      expect(callsOf(verdict)).toEqual(["pass pass", "fail pass", "pass pass"]);
      expect(verdict.deductions).toMatchObject([{ fault: "depth", repIndices: [1] }]);
      expect(verdict.feedback[0]?.text).toMatch(/^At rep 2 .* by about \d/);
      expect(unmetOf(verdict)).toEqual(["score", "depth"]);
    });

    it("does not pass a rep without lockout", () => {
      const verdict = verdictOf({ discipline, view, reps: [{ lockout: false }, {}] });
      expect(verdict.reps.map(({ lockoutOk }) => lockoutOk)).toEqual([false, true]);
      // Only the side shows a knee's angle well enough to take points for it.
      expect(faultsOf(verdict).includes("lockout")).toBe(discipline !== "squat" || view === "side");
    });

    it("counts a missed rep as a failed one", () => {
      const verdict = verdictOf({
        discipline,
        view,
        reps: [{}, { faults: ["missed"], ascentS: 2 }],
      });
      expect(callsOf(verdict)).toEqual(["pass pass", "pass fail"]);
    });

    it("is not verified as another lift", () => {
      const track = trackOf({ discipline, view, reps: 2 });
      const verified = DISCIPLINES.filter(
        (other) => judgeLift(track, { discipline: other }).verified,
      );
      expect(verified).toEqual([discipline]);
    });
  });

  it("scores empty hands, but gives them no badge", () => {
    const verdict = verdictOf({ discipline, view: "diagonal", reps: 2, bar: false });
    expect(verdict.reps).toHaveLength(2);
    expect(unmetOf(verdict)).toEqual(["bar"]);
  });

  it("finds no fault in a slow grind", () => {
    expect(verdictOf({ discipline, reps: [{ ascentS: 7 }] })).toMatchObject({
      score: 100,
      verified: true,
    });
  });

  it("scores 0, with the reason, where nothing is lifted", () => {
    const still = framesWhere(trackOf({ discipline, reps: 1, stillBeforeS: 4 }), (tS) => tS < 4);
    const verdict = judgeLift(still, { discipline });
    expect(verdict).toMatchObject({ score: 0, verified: false, reps: [] });
    expect(verdict.feedback[0]?.text).toMatch(/^No .* was found in this video\. Film from/);
  });
});

it("verifies a bench press in which the model loses a hand at the chest", () => {
  const script = { discipline: "bench", view: "diagonal", reps: [{ pauseS: 1 }] } as const;
  const { ascentStartS } = lifterTimeline(script).reps[0]!;
  const lostHand = changeLandmarks(trackOf(script), ({ x }, index, { tMs, landmarks }) =>
    index === JOINT.leftWrist && Math.abs(tMs / 1000 - ascentStartS + 0.5) < 0.7
      ? { x: x + 0.1, y: landmarks[JOINT.leftElbow]!.y + 0.01, visibility: 0.6 }
      : {},
  );
  expect(unmetOf(verdictOf(script, lostHand))).toEqual([]);
});

it("gives no bench badge to a dumbbell fly, in which both hands go wide and low", () => {
  const script = { discipline: "bench", view: "diagonal", reps: 2 } as const;
  const fly = changeLandmarks(trackOf(script), (_mark, index, { landmarks }) => {
    const [left, right] = [landmarks[JOINT.leftElbow]!, landmarks[JOINT.rightElbow]!];
    if (left.y < landmarks[JOINT.leftShoulder]!.y) return {};
    const outwards = (left.x - right.x) / 2;
    if (index === JOINT.leftWrist) return { x: left.x + outwards, y: left.y + 0.005 };
    return index === JOINT.rightWrist ? { x: right.x - outwards, y: right.y + 0.005 } : {};
  });
  const verdict = verdictOf(script, fly);
  expect(callsOf(verdict)).toEqual(["pass pass", "pass pass"]);
  expect(verdict.verified).toBe(false);
});

it.each(VIEWS)("verifies a sumo deadlift from the %s", (view) => {
  expect(verdictOf({ discipline: "deadlift", sumo: true, view, reps: 2 })).toMatchObject({
    score: 100,
    verified: true,
  });
});

it.each(VIEWS.flatMap((view) => [0.15, 1.5].map((cameraHeightM) => ({ view, cameraHeightM }))))(
  "tells a deep squat from a high one from the $view, with the phone at $cameraHeightM m",
  (camera) => {
    const { reps } = verdictOf({
      discipline: "squat",
      reps: [{ depthCm: 10 }, { depthCm: -15 }],
      ...camera,
    });
    expect(reps.map(({ depthOk }) => depthOk)).toEqual([true, false]);
  },
);

it("gives no badge to a squat with the hands behind the head", () => {
  const script = { discipline: "squat", view: "front", reps: 1 } as const;
  const track = changeLandmarks(trackOf(script), (_, index, { landmarks }) => {
    const side = index - JOINT.leftWrist;
    return side === 0 || side === 1 ? landmarks[JOINT.leftEar + side]! : {};
  });
  expect(unmetOf(verdictOf(script, track))).toEqual(["bar"]);
});

it("gives no deadlift badge for picking up the bar to press it", () => {
  const pickUp = { discipline: "deadlift", reps: 1 } as const;
  const track = inSuccession(trackOf(pickUp), trackOf({ discipline: "ohp", reps: 2 }));
  expect(verdictOf(pickUp, track).feedback[0]?.text).toBe(
    "This looks like another lift: overhead press.",
  );
  expect(judgeLift(track, { discipline: "ohp" })).toMatchObject({
    verified: true,
    reps: { length: 2 },
  });
});

describe("what is not a rep", () => {
  it("leaves out the dips of unracking and racking a squat", () => {
    const dip = { depthCm: -33 };
    expect(callsOf(verdictOf({ discipline: "squat", reps: [dip, {}, {}, dip] }))).toEqual([
      "pass pass",
      "pass pass",
    ]);
  });

  it("leaves out standing up after a deadlift, but not a last rep that is dropped", () => {
    const countWithLast = (ascentS: number) => {
      const script = { discipline: "deadlift", reps: [{ ascentS: 1.6 }, { ascentS }] } as const;
      const endS = lifterTimeline(script).reps[1]!.ascentEndS + 0.6;
      return verdictOf(
        script,
        framesWhere(trackOf(script), (tS) => tS < endS),
      ).reps.length;
    };
    expect([countWithLast(0.8), countWithLast(1.9)]).toEqual([1, 2]);
  });

  it("leaves out standing up with the head down, unless the rep before ended so too", () => {
    const script = { discipline: "deadlift", reps: 2 } as const;
    const last = lifterTimeline(script).reps[1]!;
    const dropped = framesWhere(trackOf(script), (tS) => tS < last.ascentEndS + 0.6);
    const callsWithHeadDown = (fromS: number) => {
      const track = changeLandmarks(dropped, ({ x }, index, { tMs, landmarks }) =>
        index < JOINT.leftShoulder && tMs >= fromS * 1000
          ? { x: x - 0.1, y: landmarks[JOINT.leftShoulder]!.y }
          : {},
      );
      return callsOf(verdictOf(script, track));
    };
    expect(callsWithHeadDown(last.ascentStartS)).toEqual(["pass pass"]);
    expect(callsWithHeadDown(0)).toEqual(["pass unclear", "pass unclear"]);
  });

  it("leaves out standing up from the phone before a deadlift", () => {
    const set = { discipline: "deadlift", reps: 1 } as const;
    const rising = framesWhere(trackOf(set), (tS) => tS < 2.8);
    const atThePhone = changeLandmarks(rising, ({ x }) => ({ x: x - 0.45 }));
    expect(verdictOf(set, inSuccession(atThePhone, trackOf(set))).reps).toHaveLength(1);
  });

  it("leaves out arms that fall from a racked bar and are raised again", () => {
    const set = { discipline: "bench", reps: 1, stillAfterS: 7 } as const;
    const rackedS = lifterTimeline(set).reps[0]!.endS + 1;
    const arms: number[] = [JOINT.leftElbow, JOINT.rightElbow, JOINT.leftWrist, JOINT.rightWrist];
    // Second by second, in trunk lengths: to the floor, to the chest, a little lower, then overhead.
    const drops = [0, 2.1, 0.7, 1.1, -0.3, -0.3, -0.3, -0.3];
    const track = changeLandmarks(trackOf(set), ({ y }, index, { tMs, landmarks }) => {
      const afterS = tMs / 1000 - rackedS;
      if (afterS < 0 || !arms.includes(index)) return {};
      const [from = 0, to = 0] = drops.slice(Math.floor(afterS));
      const trunk = Math.abs(landmarks[JOINT.leftShoulder]!.x - landmarks[JOINT.leftHip]!.x);
      return { y: y + (9 / 16) * trunk * (from + (to - from) * (afterS % 1)) };
    });
    const { reps } = verdictOf(set, track);
    expect(reps.map(({ timing }) => timing.endMs < 1000 * rackedS)).toEqual([true]);
  });

  it("leaves out a warm-up with empty hands before the set", () => {
    const set = { discipline: "squat", reps: 2 } as const;
    const verdict = verdictOf(set, inSuccession(trackOf({ ...set, bar: false }), trackOf(set)));
    expect(verdict.reps).toHaveLength(2);
    expect(verdict.verified).toBe(true);
  });
});

describe("the badge's conditions", () => {
  const track = trackOf({ discipline: "squat", reps: 2 });
  const claiming = (claimedReps: number) => judgeLift(track, { discipline: "squat", claimedReps });

  it("needs as many reps as were claimed, and judges any more", () => {
    expect(unmetOf(claiming(3))).toEqual(["reps"]);
    expect(claiming(1)).toMatchObject({ verified: true, reps: { length: 2 } });
  });

  it("follows a corrected count as if it had been claimed at first", () => {
    expect(withClaimedReps(claiming(3), 2)).toEqual(claiming(2));
    expect(withClaimedReps(claiming(2), 3)).toEqual(claiming(3));
  });

  it("keeps the server's own conditions through a correction", () => {
    const cut = withConditions(claiming(3), [{ id: "uncut", met: false, detail: "It has a cut." }]);
    expect(unmetOf(withClaimedReps(cut, 2))).toEqual(["uncut"]);
    expect(withClaimedReps(cut, 2).verified).toBe(false);
  });
});

it("asks for a closer look only at the bottom of a borderline squat", () => {
  const script = { discipline: "squat", fps: 5, reps: [{}, { depthCm: -3 }] } as const;
  const bottomMs = 1000 * (lifterTimeline(script).reps[1]!.ascentStartS - 0.1);
  const spans = decidingSpans(trackOf(script), "squat");
  expect(spans.map(({ fromMs, toMs }) => fromMs < bottomMs && bottomMs < toMs)).toEqual([true]);
});
