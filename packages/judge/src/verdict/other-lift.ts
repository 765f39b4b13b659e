import { type Discipline, DISCIPLINES, type PoseTrack } from "@sidejudge/core";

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
    ({ holdsBar, high, rising }) =>
      holdsBar &&
      makeCall(high, rules.lockout).call === "pass" &&
      mostly(rising, rules.showsStance),
  ).length;
}

/**
 * The lift that the reps really belong to, if it is another. A squat with hanging arms moves like
 * a deadlift, and so does getting up from a bench. A bar on its way from the floor to the back is
 * deadlifted once and pressed once.
 */
export function otherLift(
  track: PoseTrack,
  discipline: Discipline,
  reps: Rep[],
): Discipline | undefined {
  if (reps.length === 0 || discipline === "bench") return undefined;
  if (discipline === "deadlift" && mostly(reps, startsBelowParallel)) return "squat";
  if (reps.length > 1) return undefined;
  // Picking a bar up and putting it down are two deadlifts, so those prove nothing.
  const rivals = DISCIPLINES.filter((other) => other !== discipline && other !== "deadlift");
  // Nobody lies down and presses by the way, so one such rep is enough.
  return rivals.find((other) => lockedOutReps(track, other) > (other === "bench" ? 0 : 1));
}
