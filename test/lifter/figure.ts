import type { Point3 } from "@sidejudge/core/body";

import { axesAt, between, dot, gap, move, on, ORIGIN, type Part, point, towards } from "./space";

/** In metres. `palm` runs from the wrist to the middle of the grip. */
export const BODY = {
  height: 1.75,
  ankle: 0.08,
  foot: 0.18,
  shin: 0.42,
  thigh: 0.43,
  torso: 0.5,
  upperArm: 0.3,
  forearm: 0.26,
  palm: 0.06,
  halfHips: 0.1,
  halfShoulders: 0.185,
} as const;
export const LEG_M = BODY.thigh + BODY.shin;
export const ARM_M = BODY.upperArm + BODY.forearm + BODY.palm;

/** 1 for the lifter's left, -1 for the right. */
export type Sign = 1 | -1;

/** What a lift decides. Knees and elbows follow from it, since no limb changes its length. */
export type Posture = {
  /** From the hips' centre. */
  trunk: Part;
  headPitchDeg: number;
  foot: (sign: Sign) => Part;
  kneeAim: (sign: Sign) => Point3;
  grip: (sign: Sign) => Point3;
  elbowAim: (sign: Sign) => Point3;
};

type JointName = "hip" | "knee" | "ankle" | "shoulder" | "elbow" | "wrist" | "grip";
export type Side = Record<JointName, Point3> & { foot: Part };
export type Figure = { trunk: Part; head: Part; left: Side; right: Side };

export function trunkAt(hips: Point3, pitchDeg: number): Part {
  return { origin: hips, ...axesAt(pitchDeg) };
}

export function shoulderOf(trunk: Part, sign: Sign): Point3 {
  return on(trunk, sign * BODY.halfShoulders, BODY.torso, 0);
}

/** A foot, from the sole under its ankle. A lifted heel turns it about the toes. */
export function footAt(x: number, turnDeg: number, heelLiftDeg = 0): Part {
  const toes = move(point(x, 0, 0), axesAt(0, turnDeg).ahead, BODY.foot);
  const axes = axesAt(heelLiftDeg, turnDeg);
  return { origin: move(toes, axes.ahead, -BODY.foot), ...axes };
}

/** How much of a limb's length is left for height once it has reached sideways and ahead. */
export function heightLeft(length: number, sideways: number, ahead: number): number {
  return Math.sqrt(length ** 2 - sideways ** 2 - ahead ** 2);
}

/** The middle joint and the end of two bones that reach for `target`, bending towards `aim`. */
function reach(
  root: Point3,
  target: Point3,
  aim: Point3,
  [upper, lower]: [number, number],
): [Point3, Point3] {
  const line = towards(root, target);
  const span = Math.min(gap(root, target), upper + lower);
  const along = (upper ** 2 - lower ** 2 + span ** 2) / (2 * span);
  const outward = towards(ORIGIN, move(aim, line, -dot(aim, line)));
  const out = Math.sqrt(Math.max(0, upper ** 2 - along ** 2));
  return [move(move(root, line, along), outward, out), move(root, line, span)];
}

function sideOf(posture: Posture, sign: Sign): Side {
  const foot = posture.foot(sign);
  const hip = on(posture.trunk, sign * BODY.halfHips, 0, 0);
  const shoulder = shoulderOf(posture.trunk, sign);
  const lowerArm = BODY.forearm + BODY.palm;
  const [knee, ankle] = reach(hip, on(foot, 0, BODY.ankle, 0), posture.kneeAim(sign), [
    BODY.thigh,
    BODY.shin,
  ]);
  const [elbow, grip] = reach(shoulder, posture.grip(sign), posture.elbowAim(sign), [
    BODY.upperArm,
    lowerArm,
  ]);
  const wrist = between(elbow, grip, BODY.forearm / lowerArm);
  return { foot, hip, knee, ankle, shoulder, elbow, wrist, grip };
}

export function figureOf(posture: Posture): Figure {
  const { trunk } = posture;
  const turnDeg = (Math.atan2(-trunk.left.z, trunk.left.x) * 180) / Math.PI;
  const neck = {
    origin: on(trunk, 0, BODY.torso + 0.09, 0),
    ...axesAt(posture.headPitchDeg, turnDeg),
  };
  const head = { ...neck, origin: on(neck, 0, 0.115, 0.02) };
  return { trunk, head, left: sideOf(posture, 1), right: sideOf(posture, -1) };
}

export function barCentre(figure: Figure): Point3 {
  return between(figure.left.grip, figure.right.grip, 0.5);
}
