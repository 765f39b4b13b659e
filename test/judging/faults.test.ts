import { BADGE_MIN_SCORE, JOINT } from "@sidejudge/core";
import { describe, expect, it } from "vitest";

import { lifterTimeline } from "../lifter";
import {
  callsOf,
  changeLandmarks,
  faultsOf,
  framesWhere,
  noise,
  trackOf,
  unmetOf,
  verdictOf,
  VIEWS,
} from "./tracks";

describe.each([
  ["squat", "barSinks", "barSinks"],
  ["bench", "barSinks", "barSinks"],
  ["deadlift", "barSinks", "barSinks"],
  ["deadlift", "hitch", "hitch"],
  ["ohp", "legDrive", "legDrive"],
  ["ohp", "seated", "notStanding"],
] as const)("%s with %s", (discipline, shown, named) => {
  it.each(VIEWS)("is no lift from the %s", (view) => {
    const verdict = verdictOf({ discipline, view, reps: [{ faults: [shown], ascentS: 2 }] });
    expect(verdict.reps).toHaveLength(1);
    expect(faultsOf(verdict)).toEqual([named]);
    expect(verdict.score).toBeLessThan(BADGE_MIN_SCORE);
    expect(verdict.feedback[0]?.severity).toBe("fault");
  });
});

it.each([
  ["squat", "barDrift", "side"],
  ["squat", "hipsRiseFirst", "side"],
  ["squat", "heelsLift", "side"],
  ["squat", "kneesCave", "front"],
  ["squat", "hipShift", "rear"],
  ["bench", "barDrift", "side"],
  ["bench", "hipsLift", "side"],
  ["bench", "elbowFlare", "front"],
  ["bench", "unevenLockout", "front"],
  ["deadlift", "barDrift", "side"],
  ["deadlift", "hipsRiseFirst", "side"],
  ["deadlift", "leanBack", "side"],
  ["deadlift", "kneesCave", "front"],
  ["deadlift", "unevenLockout", "front"],
  ["ohp", "barDrift", "side"],
  ["ohp", "leanBack", "side"],
  ["ohp", "unevenLockout", "front"],
] as const)(
  "%s with %s loses points from the %s but not square to it, and keeps the badge",
  (discipline, fault, view) => {
    const reps = [{}, { faults: [fault], ascentS: 2 }];
    const verdict = verdictOf({ discipline, view, reps });
    expect(verdict.deductions).toContainEqual(expect.objectContaining({ fault, repIndices: [1] }));
    expect(verdict.verified).toBe(true);
    expect(
      faultsOf(verdictOf({ discipline, view: view === "side" ? "front" : "side", reps })),
    ).not.toContain(fault);
  },
);

it.each([
  ["squat", "hipsRiseFirst"],
  ["squat", "heelsLift"],
  ["bench", "hipsLift"],
  ["ohp", "leanBack"],
] as const)("%s with %s is also coached from 45°", (discipline, fault) => {
  const reps = [{ faults: [fault], ascentS: 2 }];
  expect(faultsOf(verdictOf({ discipline, view: "diagonal", reps }))).toEqual([fault]);
});

it("explains the whole score, and puts the worst first", () => {
  const faults = ["heelsLift", "hipsRiseFirst", "barSinks"] as const;
  const verdict = verdictOf({
    discipline: "squat",
    reps: [{ faults, ascentS: 2 }, { depthCm: -12 }, { lockout: false }],
  });
  expect(verdict.deductions.reduce((left, { points }) => left - points, 100)).toBe(verdict.score);
  expect(verdict.deductions.every(({ points }) => points > 0)).toBe(true);
  expect(verdict.score).toBeGreaterThan(0);
  expect(verdict.feedback.map(({ severity }) => severity)).toEqual([
    "fault",
    "fault",
    "fault",
    "warn",
    "warn",
  ]);
});

describe("where tracking goes wrong", () => {
  const deep = { discipline: "squat", reps: 1 } as const;
  const high = { discipline: "squat", reps: [{ depthCm: -10 }] } as const;
  const bottomS = lifterTimeline(deep).reps[0]!.ascentStartS - 0.1;

  it.each([deep, high])("calls depth unclear when frames are dropped over the bottom", (script) => {
    const verdict = verdictOf(
      script,
      framesWhere(trackOf(script), (tS) => Math.abs(tS - bottomS) > 0.5),
    );
    expect(callsOf(verdict)).toEqual(["unclear pass"]);
    expect(verdict).toMatchObject({ score: 100, verified: false });
    expect(verdict.feedback[0]?.text).toMatch(/depth at rep 1\. Film from the side/);
  });

  it.each([0.6, 1.4].flatMap((stretch) => [5, 15].map((fps) => ({ stretch, fps }))))(
    "lets no frame decide whose thigh is $stretch times as long, at $fps frames a second",
    ({ stretch, fps }) => {
      const track = trackOf({ ...high, fps });
      const badMs = verdictOf(high, track).reps[0]!.evidence.depth.tMs;
      const glitched = changeLandmarks(track, (hip, index, { tMs, landmarks }) => {
        if (tMs !== badMs || (index !== JOINT.leftHip && index !== JOINT.rightHip)) return {};
        const knee = landmarks[index + 2]!;
        return { x: knee.x + (hip.x - knee.x) * stretch, y: knee.y + 0.01 };
      });
      const [rep] = verdictOf(high, glitched).reps;
      expect(rep?.depthOk).toBe(false);
      expect(rep?.evidence.depth).not.toMatchObject({ tMs: badMs, margin: expect.any(Number) });
    },
  );

  it("takes no points when a plate covers the head", () => {
    const covered = changeLandmarks(trackOf(deep), ({ x, y }, index, { tMs }) =>
      index < JOINT.leftShoulder
        ? { x: x + 0.08 * noise(tMs + index), y: y + 0.05 * noise(tMs - index), visibility: 0.1 }
        : {},
    );
    expect(verdictOf(deep, covered)).toMatchObject({ score: 100, verified: true });
  });

  it("sees no caving in a far knee that jitters", () => {
    const jittery = changeLandmarks(trackOf(deep), ({ x }, index, { tMs }) =>
      index === JOINT.rightKnee ? { x: x + 0.06 * noise(tMs), visibility: 0.7 } : {},
    );
    expect(verdictOf(deep, jittery)).toMatchObject({ deductions: [], verified: true });
  });

  it("calls a lockout unclear when the hands are above the picture", () => {
    const press = { discipline: "ohp", reps: 1 } as const;
    const track = trackOf(press);
    const highest = Math.min(...track.frames.map(({ landmarks }) => landmarks[JOINT.leftElbow]!.y));
    const verdict = verdictOf(
      press,
      changeLandmarks(track, ({ y }) => ({ y: y - highest })),
    );
    expect(callsOf(verdict)).toEqual(["pass unclear"]);
  });

  it("gives no badge to a body that is barely visible", () => {
    const dim = changeLandmarks(trackOf(deep), () => ({ visibility: 0.55 }));
    expect(unmetOf(verdictOf(deep, dim))).toEqual(["visible"]);
  });
});
