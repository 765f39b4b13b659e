import type { Discipline } from "@sidejudge/core";
import { JOINT, type PoseFrame } from "@sidejudge/core/body";

import { midpoint, type Point } from "./body/geometry";
import { LEFT_JOINT } from "./body/posture";
import { LIFTS } from "./lifts";
import type { CallName } from "./lifts/rules";

/** In fractions of the frame. A `limb` lies on the body; a `level` marks a height to reach. */
export type EvidenceLine = { kind: "limb" | "level"; from: Point; to: Point };

const LEFT_BONES = [
  [JOINT.leftShoulder, JOINT.leftElbow],
  [JOINT.leftElbow, JOINT.leftWrist],
  [JOINT.leftShoulder, JOINT.leftHip],
  [JOINT.leftHip, JOINT.leftKnee],
  [JOINT.leftKnee, JOINT.leftAnkle],
  [JOINT.leftAnkle, JOINT.leftHeel],
  [JOINT.leftHeel, JOINT.leftToe],
] as const;

/** Pairs of landmark indices. Each right joint follows its left one. */
export const SKELETON_BONES: readonly (readonly [number, number])[] = [
  [JOINT.leftShoulder, JOINT.rightShoulder],
  [JOINT.leftHip, JOINT.rightHip],
  ...LEFT_BONES,
  ...LEFT_BONES.map(([from, to]) => [from + 1, to + 1] as const),
];

/** The lines that a call rests on, on the side of the body that the camera sees better. */
export function evidenceLines(
  discipline: Discipline,
  call: CallName,
  frame: PoseFrame,
): EvidenceLine[] {
  const { drawn, level } = LIFTS[discipline][call];
  const limb = drawn.map((name) => LEFT_JOINT[name]);
  const visibility = (side: number): number =>
    limb.reduce((sum, index) => sum + (frame.landmarks[index + side]?.visibility ?? 0), 0);
  const side = visibility(1) > visibility(0) ? 1 : 0;
  const joints = limb.flatMap((index) => frame.landmarks[index + side] ?? []);
  const lines = joints.flatMap((to, index): EvidenceLine[] => {
    const from = joints[index - 1];
    return from ? [{ kind: "limb", from, to }] : [];
  });
  const y = level && frame.landmarks[LEFT_JOINT[level] + side]?.y;
  return y === undefined
    ? lines
    : [...lines, { kind: "level", from: { x: 0, y }, to: { x: 1, y } }];
}

/** The middle of the bar, in fractions of the frame: on the shoulders or between the hands. */
export function barPoint(discipline: Discipline, frame: PoseFrame): Point | null {
  const index = LEFT_JOINT[LIFTS[discipline].bar];
  const [left, right] = frame.landmarks.slice(index, index + 2);
  return left && right ? midpoint(left, right) : null;
}
