import { DISCIPLINES } from "@sidejudge/core";
import { JOINT, LANDMARK_COUNT } from "@sidejudge/core/body";
import { describe, expect, it } from "vitest";

import { LIFTER_FAULTS, type LifterScript, lifterTimeline, lifterTrack, type RepScript } from ".";
import { barCentre, BODY, type Figure } from "./figure";
import { perform } from "./performance";
import { completeScript } from "./script";
import { asinDeg, dot, gap, towards } from "./space";

type Lift = Omit<LifterScript, "reps">;

const LIFTS: Lift[] = [
  ...DISCIPLINES.map((discipline) => ({ discipline, sumo: false })),
  { discipline: "deadlift", sumo: true },
];

function single(lift: Lift, rep: RepScript) {
  const script = { ...lift, reps: [rep] };
  return { script, truth: lifterTimeline(script).reps[0]!, at: perform(completeScript(script)) };
}

function bendDeg({ discipline }: Lift, { left }: Figure) {
  const pressed = discipline === "bench" || discipline === "ohp";
  const [a, b, c] = pressed
    ? [left.shoulder, left.elbow, left.wrist]
    : [left.hip, left.knee, left.ankle];
  return 90 - asinDeg(Math.min(1, dot(towards(a, b), towards(b, c))));
}

function sinkM({ truth, at }: ReturnType<typeof single>) {
  const heights = Array.from(
    { length: 51 },
    (_, step) => barCentre(at(truth.ascentStartS + (truth.ascentS * step) / 50)).y,
  );
  return Math.max(...heights.map((y, step) => Math.max(...heights.slice(0, step + 1)) - y));
}

describe.each(LIFTS)("the drawn $discipline (sumo: $sumo)", (lift) => {
  it("locks out only when told to", () => {
    const [locked, soft] = [single(lift, {}), single(lift, { lockout: false })];
    expect(bendDeg(lift, locked.at(locked.truth.ascentEndS))).toBeLessThan(1);
    expect(bendDeg(lift, soft.at(soft.truth.ascentEndS))).toBeGreaterThan(25);
  });

  it.each(LIFTER_FAULTS[lift.discipline])("shows %s with no side effect", (fault) => {
    const [clean, faulty] = [single(lift, {}), single(lift, { faults: [fault] })];
    const moved = lifterTimeline(clean.script).frameTimesS.flatMap((tS) => {
      const [{ right }, { right: usual }] = [faulty.at(tS), clean.at(tS)];
      expect(gap(right.hip, right.knee)).toBeCloseTo(BODY.thigh);
      expect(gap(right.elbow, right.wrist)).toBeCloseTo(BODY.forearm);
      expect(gap(right.ankle, right.foot.origin)).toBeCloseTo(BODY.ankle);
      const tiltM = Math.abs(right.grip.y - faulty.at(tS).left.grip.y);
      return [
        tiltM,
        ...(["hip", "knee", "elbow"] as const).map((joint) => gap(right[joint], usual[joint])),
      ];
    });
    expect(Math.max(...moved)).toBeGreaterThan(0.05);
    if (fault === "missed" || fault === "barSinks") expect(sinkM(faulty)).toBeGreaterThan(0.07);
    else expect(sinkM(faulty)).toBeLessThan(0.015);
  });
});

describe("the drawn lifter's truth", () => {
  it.each([12, 3, -10])("squats %d cm past the rule", (depthCm) => {
    for (const faults of [[], ["heelsLift"]] as const) {
      const { script, truth } = single({ discipline: "squat" }, { depthCm, faults });
      const { landmarks, world } = lifterTrack(script).frames[Math.round(truth.ascentStartS * 30)]!;
      expect(landmarks).toHaveLength(LANDMARK_COUNT);
      expect(100 * (world![JOINT.leftHip]!.y - world![JOINT.leftKnee]!.y)).toBeCloseTo(depthCm, 0);
    }
  });

  it.each(LIFTS.slice(1))("stops the $discipline 15 cm short when told to", (lift) => {
    const [full, short] = [single(lift, { depthCm: 0 }), single(lift, { depthCm: -15 })];
    const tS = full.truth.ascentStartS;
    expect(barCentre(short.at(tS)).y - barCentre(full.at(tS)).y).toBeCloseTo(0.15);
  });

  it("times each phase as scripted", () => {
    const rep = { descentS: 2, pauseS: 1, ascentS: 3, holdS: 1 };
    expect(lifterTimeline({ discipline: "bench", reps: [rep, rep], stillAfterS: 2 })).toMatchObject(
      {
        durationS: 17,
        reps: [
          { startS: 1, ascentStartS: 4, ascentEndS: 7 },
          { startS: 8, endS: 15 },
        ],
      },
    );
  });

  it("refuses a fault that the lift cannot show", () => {
    expect(() => single({ discipline: "bench" }, { faults: ["hitch"] })).toThrow(/hitch/);
  });
});
