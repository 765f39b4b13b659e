"worklet";

// Lengths are fractions of the lifter's standing height. Heights in the picture are preferred to
// angles, since they stay the same as the camera goes round the lifter.

import type { Point3 } from "@sidejudge/core/body";

import { angleDeg, distance, leanDeg, midpoint, type Point } from "./geometry";
import { foreshortening, type Joint, type JointName, type Posture, type Side } from "./posture";

export type Hinge = readonly [JointName, JointName, JointName];

export const KNEE: Hinge = ["hip", "knee", "ankle"];
export const HIP: Hinge = ["shoulder", "hip", "knee"];
export const ELBOW: Hinge = ["shoulder", "elbow", "wrist"];

export const VISIBLE = 0.5;
/** In three dimensions the model reads a straight limb as bent by up to this much. */
const BIAS_IN_SPACE_DEG = 19;

function visibilityOf(side: Side, joints: readonly JointName[]): number {
  return joints.reduce((least, name) => Math.min(least, side[name].visibility), 1);
}

/** A measure of both sides in one figure, leaning on the side that the camera sees better. */
export function bothSides(
  { left, right }: Posture,
  joints: readonly JointName[],
  measure: (side: Side) => number,
): number {
  const leftWeight = visibilityOf(left, joints) ** 3 + 1e-9;
  const rightWeight = visibilityOf(right, joints) ** 3 + 1e-9;
  return (leftWeight * measure(left) + rightWeight * measure(right)) / (leftWeight + rightWeight);
}

export function seenOnBothSides({ left, right }: Posture, joints: readonly JointName[]): boolean {
  return Math.min(visibilityOf(left, joints), visibilityOf(right, joints)) >= VISIBLE;
}

export function seenOnOneSide({ left, right }: Posture, joints: readonly JointName[]): boolean {
  return Math.max(visibilityOf(left, joints), visibilityOf(right, joints)) >= VISIBLE;
}

/** Whether the joints of at least one side are all inside the picture. */
export function inPicture({ left, right }: Posture, joints: readonly JointName[]): boolean {
  return [left, right].some((side) => joints.every((name) => side[name].inset >= 0));
}

/** Whether the joints of one side are both inside the picture and seen there. */
export function shows(posture: Posture, joints: readonly JointName[]): boolean {
  return inPicture(posture, joints) && seenOnOneSide(posture, joints);
}

export function centre({ left, right }: Posture, joint: JointName): Point {
  return midpoint(left[joint], right[joint]);
}

/** How far one joint is above another; negative when it is below. */
export function above(posture: Posture, upper: JointName, lower: JointName): number {
  return (
    bothSides(posture, [upper, lower], (side) => side[lower].y - side[upper].y) / posture.stature
  );
}

/** How far one joint is to the picture's right of another. */
export function beside(posture: Posture, joint: JointName, origin: JointName): number {
  return (
    bothSides(posture, [joint, origin], (side) => side[joint].x - side[origin].x) / posture.stature
  );
}

export function reach(posture: Posture, from: JointName, to: JointName): number {
  return bothSides(posture, [from, to], (side) => distance(side[from], side[to])) / posture.stature;
}

/** The distance in the picture from a left joint to its right one. */
export function spread({ left, right, stature }: Posture, joint: JointName): number {
  return distance(left[joint], right[joint]) / stature;
}

/** 0 when filmed from the side, 1 from the front or the rear. */
export function frontality({ left, right }: Posture): number {
  return (foreshortening(left.shoulder, right.shoulder) + foreshortening(left.hip, right.hip)) / 2;
}

export function trunkLeanDeg(posture: Posture): number {
  return leanDeg(centre(posture, "hip"), centre(posture, "shoulder"));
}

export function pictureDeg(posture: Posture, hinge: Hinge): number {
  return bothSides(posture, hinge, (side) =>
    angleDeg(side[hinge[0]], side[hinge[1]], side[hinge[2]]),
  );
}

export function spaceDeg(posture: Posture, hinge: Hinge): number {
  return bothSides(posture, hinge, (side) =>
    angleDeg(side[hinge[0]].inSpace, side[hinge[1]].inSpace, side[hinge[2]].inSpace),
  );
}

/** The straightest that a joint can be, given that one bent towards the camera looks straight. */
export function straightestDeg(posture: Posture, hinge: Hinge): number {
  return spaceDeg(posture, hinge) + BIAS_IN_SPACE_DEG;
}

/** The angle of a joint that is nearly straight. */
export function extensionDeg(posture: Posture, hinge: Hinge): number {
  return Math.min(pictureDeg(posture, hinge), straightestDeg(posture, hinge));
}

function midlineDeg({ left, right }: Posture, place: (joint: Joint) => Point3): number {
  const middle = (name: JointName): Point3 => {
    const [a, b] = [place(left[name]), place(right[name])];
    return { ...midpoint(a, b), z: (a.z + b.z) / 2 };
  };
  return angleDeg(middle("shoulder"), middle("hip"), middle("knee"));
}

/** Also measured down the body's middle, where legs that are wide apart don't count as bent. */
export function hipExtensionDeg(posture: Posture): number {
  const seen = midlineDeg(posture, (joint) => joint);
  const inSpace = midlineDeg(posture, (joint) => joint.inSpace);
  return Math.max(extensionDeg(posture, HIP), Math.min(seen, inSpace + BIAS_IN_SPACE_DEG));
}

/** 1 for a lifter who faces the picture's right, -1 for its left, and 0 for neither. */
function facing(posture: Posture): number {
  const ahead = (centre(posture, "mouth").x - centre(posture, "ear").x) / posture.stature;
  return Math.abs(ahead) < 0.015 ? 0 : Math.sign(ahead);
}

/** The angle to show: the picture's from the side, where it is true, and the model's from the front. */
export function jointDeg(posture: Posture, hinge: Hinge): number {
  const share = frontality(posture) ** 2;
  return (1 - share) * pictureDeg(posture, hinge) + share * spaceDeg(posture, hinge);
}

/** 0 for a trunk that is upright or leans forward. */
export function backwardLeanDeg(posture: Posture): number {
  return facing(posture) * beside(posture, "shoulder", "hip") < 0 ? trunkLeanDeg(posture) : 0;
}
