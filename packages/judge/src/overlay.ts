import type { Discipline, RepResult } from "@sidejudge/core";
import { JOINT, type PoseFrame } from "@sidejudge/core/body";

import { midpoint, type Point } from "./body/geometry";

type CallName = keyof RepResult["evidence"];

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

const ARM = [JOINT.leftShoulder, JOINT.leftElbow, JOINT.leftWrist];
const TRUNK_AND_LEG = [JOINT.leftShoulder, JOINT.leftHip, JOINT.leftKnee, JOINT.leftAnkle];

const EVIDENCE: Record<Discipline, Record<CallName, { limb: number[]; level?: number }>> = {
  squat: {
    depth: { limb: [JOINT.leftHip, JOINT.leftKnee], level: JOINT.leftKnee },
    lockout: { limb: TRUNK_AND_LEG },
  },
  bench: { depth: { limb: ARM }, lockout: { limb: ARM } },
  deadlift: { depth: { limb: ARM, level: JOINT.leftHeel }, lockout: { limb: TRUNK_AND_LEG } },
  ohp: { depth: { limb: ARM, level: JOINT.leftMouth }, lockout: { limb: ARM } },
};

/** The lines that a call rests on, on the side of the body that the camera sees better. */
export function evidenceLines(
  discipline: Discipline,
  call: CallName,
  frame: PoseFrame,
): EvidenceLine[] {
  const { limb, level } = EVIDENCE[discipline][call];
  const visibility = (side: number): number =>
    limb.reduce((sum, index) => sum + (frame.landmarks[index + side]?.visibility ?? 0), 0);
  const side = visibility(1) > visibility(0) ? 1 : 0;
  const joints = limb.flatMap((index) => frame.landmarks[index + side] ?? []);
  const lines = joints.flatMap((to, index): EvidenceLine[] => {
    const from = joints[index - 1];
    return from ? [{ kind: "limb", from, to }] : [];
  });
  const y = level === undefined ? undefined : frame.landmarks[level + side]?.y;
  return y === undefined
    ? lines
    : [...lines, { kind: "level", from: { x: 0, y }, to: { x: 1, y } }];
}

/** The middle of the bar, in fractions of the frame: on the shoulders or between the hands. */
export function barPoint(discipline: Discipline, frame: PoseFrame): Point | null {
  const index = discipline === "squat" ? JOINT.leftShoulder : JOINT.leftWrist;
  const [left, right] = frame.landmarks.slice(index, index + 2);
  return left && right ? midpoint(left, right) : null;
}
