"worklet";

import { clamp, medianOf } from "../numbers";
import { angleDeg, leanDeg, toDegrees } from "./geometry";
import { above, bothSides, ELBOW, seenOnBothSides, straightestDeg, VISIBLE } from "./measures";
import type { Posture, Side } from "./posture";

const UPPER_ARM = 0.155;
const MAX_FOREARM_LEAN_DEG = 50;
/** Perspective alone widens a grip by a little as the bar nears the camera. */
const MAX_GRIP_CHANGE = 0.09;

function pressingElbowOf({ shoulder, elbow, wrist }: Side): number {
  const trusted = wrist.visibility >= VISIBLE && leanDeg(elbow, wrist) < MAX_FOREARM_LEAN_DEG;
  return angleDeg(shoulder, elbow, trusted ? wrist : { x: elbow.x, y: elbow.y - 1, z: 0 });
}

/** A forearm under a bar stands upright, which gives the angle even where a plate hides the hand. */
export function pressingElbowDeg(posture: Posture): number {
  return bothSides(posture, ["shoulder", "elbow"], pressingElbowOf);
}

/** An elbow that is bent towards the camera looks straight, but can't be far above the shoulder. */
export function pressedOutDeg(posture: Posture): number {
  const rise = clamp(above(posture, "elbow", "shoulder") / UPPER_ARM, -1, 1);
  const atMost = Math.max(90 + toDegrees(Math.asin(rise)), straightestDeg(posture, ELBOW));
  return Math.min(pressingElbowDeg(posture), atMost);
}

export function forearmsPointUp(posture: Posture): boolean {
  return above(posture, "wrist", "elbow") > 0.03;
}

function gripWidth(postures: Posture[]): number | null {
  const seen = postures.filter((posture) => seenOnBothSides(posture, ["wrist"]));
  if (seen.length * 2 <= postures.length) return null;
  return medianOf(
    seen,
    ({ left, right, stature }) => Math.abs(left.wrist.x - right.wrist.x) / stature,
  );
}

/** Hands on one bar stay as far apart as they are. With one of them hidden, that is assumed. */
export function keepsGrip(bottom: Posture[], top: Posture[]): boolean {
  const low = gripWidth(bottom);
  const high = gripWidth(top);
  return low === null || high === null || Math.abs(high - low) < MAX_GRIP_CHANGE;
}
