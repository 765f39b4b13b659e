import type { Discipline, PoseTrack } from "@sidejudge/core";

import { LIFTS } from "../lifts";
import { mostly } from "../numbers";
import { makeCall } from "../reps/calls";
import { findReps } from "../reps/find-reps";
import type { Rep } from "../reps/rep";

function startsBelowParallel({ low }: Rep): boolean {
  return mostly(low.samples, (sample) => sample.plausible && LIFTS.squat.depth.margin(sample) >= 0);
}

function lockedOutReps(track: PoseTrack, discipline: Discipline): number {
  const rules = LIFTS[discipline];
  return findReps(track, rules).filter(
    ({ holdsBar, high }) => holdsBar && makeCall(high, rules.lockout).call === "pass",
  ).length;
}

/**
 * The lift that seeming deadlifts really belong to, if any. A squat with hanging arms moves like
 * one, and any bar that is taken off the floor is deadlifted once.
 */
export function liftBehindPulls(track: PoseTrack, pulls: Rep[]): Discipline | undefined {
  if (pulls.length === 0) return undefined;
  if (mostly(pulls, startsBelowParallel)) return "squat";
  if (pulls.length > 1) return undefined;
  return (["squat", "ohp"] as const).find((discipline) => lockedOutReps(track, discipline) > 1);
}
