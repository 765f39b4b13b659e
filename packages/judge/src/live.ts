"worklet";

import type { Discipline } from "@sidejudge/core";
import type { PoseFrame } from "@sidejudge/core/body";

import { ELBOW, type Hinge, HIP, inPicture, jointDeg, KNEE, VISIBLE } from "./body/measures";
import { insetOf, type Posture, readPosture } from "./body/posture";
import { LIFTS } from "./lifts";
import type { LiftRules } from "./lifts/rules";
import { countFrame, isInRep, type RepCounter, startRepCounter } from "./reps/counter";

export type DepthLight = "red" | "amber" | "green";

export type LiveReading = {
  /** Each angle is null while its joints are out of the picture. */
  kneeDeg: number | null;
  hipDeg: number | null;
  elbowDeg: number | null;
  /** Green at depth, amber near it. Null while depth can't be seen. */
  light: DepthLight | null;
  inFrame: boolean;
  /** Reps finished since `startLiveJudge`. It never goes down. */
  reps: number;
  /** Whether a rep is under way. */
  moving: boolean;
};

/** Plain data, which `readLiveFrame` changes in place. */
export type LiveJudge = {
  discipline: Discipline;
  counter: RepCounter;
  lastSeenMs: number;
  /** A frame without a body has no time, so these are counted instead. */
  emptyFrames: number;
};

const MIN_VISIBLE_LANDMARKS = 20;
const LOST_AFTER_FRAMES = 10;
const NEAR_DEPTH = { height: 0.06, deg: 25 };

export function startLiveJudge(discipline: Discipline): LiveJudge {
  return { discipline, counter: startRepCounter(), lastSeenMs: 0, emptyFrames: 0 };
}

function shownDeg(posture: Posture | null, hinge: Hinge): number | null {
  return posture && inPicture(posture, hinge) ? jointDeg(posture, hinge) : null;
}

function depthLight(
  posture: Posture | null,
  { depth, isInPosition }: LiftRules,
): DepthLight | null {
  if (!posture || !inPicture(posture, depth.joints) || depth.isDoubtful?.(posture)) return null;
  const margin = depth.margin(posture);
  if (!isInPosition(posture) || margin < -NEAR_DEPTH[depth.unit]) return "red";
  return margin >= 0 ? "green" : "amber";
}

/** Takes in the next frame, or null for one without a body. `aspect` is its width over its height. */
export function readLiveFrame(
  state: LiveJudge,
  frame: PoseFrame | null,
  aspect: number,
): LiveReading {
  const rules = LIFTS[state.discipline];
  const posture = frame && readPosture(frame, aspect);
  state.emptyFrames = posture ? 0 : state.emptyFrames + 1;
  if (posture) {
    state.lastSeenMs = posture.tMs;
    countFrame(state.counter, posture, rules);
  }
  const visible = (frame?.landmarks ?? []).filter(
    (mark) => mark.visibility >= VISIBLE && insetOf(mark, aspect) >= 0,
  );
  return {
    kneeDeg: shownDeg(posture, KNEE),
    hipDeg: shownDeg(posture, HIP),
    elbowDeg: shownDeg(posture, ELBOW),
    light: depthLight(posture, rules),
    inFrame: visible.length >= MIN_VISIBLE_LANDMARKS,
    reps: state.counter.reps,
    moving:
      state.emptyFrames < LOST_AFTER_FRAMES && isInRep(state.counter, state.lastSeenMs, rules),
  };
}
