"worklet";

import { JOINT, type Landmark, type Point3, type PoseFrame } from "@sidejudge/core/body";

import { distance, distanceInSpace } from "./geometry";

/** Each right joint follows its left one. */
export const LEFT_JOINT = {
  ear: JOINT.leftEar,
  mouth: JOINT.leftMouth,
  shoulder: JOINT.leftShoulder,
  elbow: JOINT.leftElbow,
  wrist: JOINT.leftWrist,
  hip: JOINT.leftHip,
  knee: JOINT.leftKnee,
  ankle: JOINT.leftAnkle,
  heel: JOINT.leftHeel,
  toe: JOINT.leftToe,
};
export type JointName = keyof typeof LEFT_JOINT;

/** A joint in the picture's plane (z is 0), measured in picture heights from the top left. */
export type Joint = Landmark & {
  /** The distance to the picture's nearest edge; negative outside the picture. */
  inset: number;
  /** The model's guess in three dimensions: free of the view, but biased by several degrees. */
  inSpace: Point3;
};

export type Side = Record<JointName, Joint>;

export type Posture = {
  tMs: number;
  left: Side;
  right: Side;
  /** The lifter's standing height, in picture heights. Every length is divided by it. */
  stature: number;
  /** False where the skeleton can't be a body's. Such a frame decides no call. */
  plausible: boolean;
};

/** `share` is the bone's usual length, as a fraction of standing height. */
export type Bone = { from: JointName; to: JointName; share: number };

export const BONES: readonly Bone[] = [
  { from: "shoulder", to: "elbow", share: 0.16 },
  { from: "elbow", to: "wrist", share: 0.15 },
  { from: "shoulder", to: "hip", share: 0.3 },
  { from: "hip", to: "knee", share: 0.24 },
  { from: "knee", to: "ankle", share: 0.23 },
];

const JOINT_NAMES = Object.keys(LEFT_JOINT) as JointName[];
/** No real coordinate comes near this, and sums of smaller ones can't overflow. */
const MAX_COORDINATE = 1000;
const MIN_STATURE = 0.01;

function isSane({ x, y, z }: Point3): boolean {
  return Math.abs(x) + Math.abs(y) + Math.abs(z) < MAX_COORDINATE;
}

export function insetOf({ x, y }: Landmark, aspect: number): number {
  return Math.min(x * aspect, (1 - x) * aspect, y, 1 - y);
}

function readSide(frame: PoseFrame, aspect: number, offset: number): Side | null {
  const side: Partial<Side> = {};
  for (const name of JOINT_NAMES) {
    const index = LEFT_JOINT[name] + offset;
    const mark = frame.landmarks[index];
    if (!mark || !(mark.visibility >= 0 && mark.visibility <= 1)) return null;
    const seen = { x: mark.x * aspect, y: mark.y, z: mark.z * aspect };
    const inSpace = frame.world?.[index] ?? seen;
    if (!isSane(seen) || !isSane(inSpace)) return null;
    const { visibility } = mark;
    side[name] = { x: seen.x, y: seen.y, z: 0, visibility, inset: insetOf(mark, aspect), inSpace };
  }
  return side as Side;
}

/** How much of the line between two joints the picture shows: 0 end-on, 1 square to the camera. */
export function foreshortening(a: Joint, b: Joint): number {
  const length = distanceInSpace(a.inSpace, b.inSpace);
  return length > 0 ? distance(a.inSpace, b.inSpace) / length : 0;
}

function statureOf(sides: Side[]): number {
  let seen = 0;
  let expected = 0;
  for (const side of sides) {
    for (const { from, to, share } of BONES) {
      const weight = Math.min(side[from].visibility, side[to].visibility);
      seen += weight * distance(side[from], side[to]);
      expected += weight * share * foreshortening(side[from], side[to]);
    }
  }
  return seen / expected;
}

/** Null for a frame that holds no body. `aspect` is the picture's width over its height. */
export function readPosture(frame: PoseFrame, aspect: number): Posture | null {
  const left = readSide(frame, aspect, 0);
  const right = readSide(frame, aspect, 1);
  if (!left || !right || !Number.isSafeInteger(Math.round(frame.tMs))) return null;
  const stature = statureOf([left, right]);
  if (!(stature > MIN_STATURE && stature < MAX_COORDINATE)) return null;
  return { tMs: frame.tMs, left, right, stature, plausible: true };
}
