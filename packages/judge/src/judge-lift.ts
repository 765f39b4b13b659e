import {
  type Discipline,
  DISCIPLINE_NAMES,
  type Feedback,
  type PoseTrack,
  type RepResult,
  type Verdict,
} from "@sidejudge/core";

import { type Hinge, HIP, jointDeg, KNEE } from "./body/measures";
import { LIFTS } from "./lifts";
import type { LiftRules } from "./lifts/rules";
import { quantile, sum } from "./numbers";
import { makeCall } from "./reps/calls";
import { findReps } from "./reps/find-reps";
import type { Trace } from "./reps/phase";
import type { Rep } from "./reps/rep";
import { timeSet } from "./reps/timing";
import {
  barCondition,
  callCondition,
  repsCondition,
  scoreCondition,
  visibleCondition,
} from "./verdict/conditions";
import { writeFeedback } from "./verdict/feedback";
import { findFaults, FULL_SCORE } from "./verdict/findings";
import { otherLift } from "./verdict/other-lift";

/** Stored with each verdict. Raise it when a rule changes. */
const JUDGE_VERSION = 4;

export type JudgeOptions = {
  discipline: Discipline;
  /** Only decides the badge: reps are found without it. */
  claimedReps?: number;
  /** The bar's height in every frame of the video, on any scale. A device has none. */
  barTrace?: Trace;
};

function smallestDeg({ low }: Rep, hinge: Hinge): number {
  return Math.round(
    quantile(
      low.samples.map((sample) => jointDeg(sample, hinge)),
      0.1,
    ),
  );
}

function judgeReps(reps: Rep[], rules: LiftRules, barTrace: Trace): RepResult[] {
  const timingOf = timeSet(reps, rules, barTrace);
  return reps.map((rep, repIndex) => {
    const depth = makeCall(rep.low, rules.depth);
    const lockout = makeCall(rep.high, rules.lockout);
    return {
      repIndex,
      depth: depth.call,
      lockout: lockout.call,
      depthOk: depth.call === "pass",
      lockoutOk: lockout.call === "pass",
      minKneeAngle: smallestDeg(rep, KNEE),
      minHipAngle: smallestDeg(rep, HIP),
      evidence: { depth: depth.evidence, lockout: lockout.evidence },
      timing: timingOf(rep),
    };
  });
}

function whyNoRep(track: PoseTrack, discipline: Discipline): Feedback {
  const missing =
    track.frames.length === 0 ? "Nobody" : `No ${DISCIPLINE_NAMES[discipline].toLowerCase()}`;
  return {
    severity: "fault",
    text: `${missing} was found in this video. ${LIFTS[discipline].cameraAdvice}`,
  };
}

/** Judges one person's track. Frames may come at any uneven rate; unreadable ones are left out. */
export function judgeLift(
  track: PoseTrack,
  { discipline, claimedReps, barTrace = [] }: JudgeOptions,
): Verdict {
  const rules = LIFTS[discipline];
  const found = findReps(track, rules, barTrace);
  const reps = judgeReps(found, rules, barTrace);
  const findings = findFaults(found, reps, rules);
  const deductions = findings.map(({ deduction }) => deduction);
  const score = reps.length === 0 ? 0 : FULL_SCORE - sum(deductions.map(({ points }) => points));
  const conditions = [
    scoreCondition(score),
    callCondition("depth", reps),
    callCondition("lockout", reps),
    repsCondition(reps.length, claimedReps),
    barCondition(found, otherLift(track, discipline, found)),
    visibleCondition(track, found, reps, rules),
  ];
  return {
    judgeVersion: JUDGE_VERSION,
    score,
    verified: conditions.every(({ met }) => met),
    reps,
    feedback:
      reps.length === 0
        ? [whyNoRep(track, discipline)]
        : writeFeedback(reps, findings, conditions, rules),
    deductions,
    conditions,
  };
}
