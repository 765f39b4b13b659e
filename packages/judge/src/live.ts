"worklet";

import type { Discipline } from "@sidejudge/core";
import type { PoseFrame } from "@sidejudge/core/body";

import { readPosture } from "./body/posture";

export type DepthLight = "red" | "amber" | "green";

export type LiveReading = {
  kneeDeg: number | null;
  hipDeg: number | null;
  elbowDeg: number | null;
  /** Null while nobody is tracked. */
  light: DepthLight | null;
  inFrame: boolean;
  /** Reps finished since `startLiveJudge`. It never goes down. */
  reps: number;
  /** Whether a rep is under way. */
  moving: boolean;
};

/** Plain data, which `readLiveFrame` changes in place. */
export type LiveJudge = { discipline: Discipline; reps: number; moving: boolean };

const MIN_VISIBLE_LANDMARKS = 20;

export function startLiveJudge(discipline: Discipline): LiveJudge {
  return { discipline, reps: 0, moving: false };
}

/** `aspect` is the upright frame's width over its height. */
export function readLiveFrame(
  state: LiveJudge,
  frame: PoseFrame | null,
  aspect: number,
): LiveReading {
  const posture = frame && readPosture(frame, aspect);
  if (!posture) {
    return {
      kneeDeg: null,
      hipDeg: null,
      elbowDeg: null,
      light: null,
      inFrame: false,
      reps: state.reps,
      moving: state.moving,
    };
  }
  const { kneeDeg, hipDeg, elbowDeg, hipAboveKnee } = posture;
  if (hipAboveKnee < 0.6) state.moving = true;
  if (state.moving && hipAboveKnee > 0.85) {
    state.moving = false;
    state.reps += 1;
  }
  const light = hipAboveKnee < 0.15 ? "green" : hipAboveKnee < 0.45 ? "amber" : "red";
  const inFrame =
    frame.landmarks.filter((mark) => mark.visibility >= 0.5).length >= MIN_VISIBLE_LANDMARKS;
  return { kneeDeg, hipDeg, elbowDeg, light, inFrame, reps: state.reps, moving: state.moving };
}
