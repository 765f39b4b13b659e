"worklet";

import { JOINT, type PoseFrame } from "@sidejudge/core/body";

import { angleDeg, distance } from "./geometry";

export type Posture = {
  tMs: number;
  kneeDeg: number;
  hipDeg: number;
  elbowDeg: number;
  hipAboveKnee: number;
};

/** What one frame shows of the side of the body that the camera sees better. */
export function readPosture(frame: PoseFrame, aspect: number): Posture | null {
  const points = frame.landmarks.map((mark) => ({ ...mark, x: mark.x * aspect, z: 0 }));
  const side =
    (points[JOINT.rightKnee]?.visibility ?? 0) > (points[JOINT.leftKnee]?.visibility ?? 0) ? 1 : 0;
  const [shoulder, elbow, wrist, hip, knee, ankle] = [
    JOINT.leftShoulder,
    JOINT.leftElbow,
    JOINT.leftWrist,
    JOINT.leftHip,
    JOINT.leftKnee,
    JOINT.leftAnkle,
  ].map((index) => points[index + side]);
  if (!shoulder || !elbow || !wrist || !hip || !knee || !ankle) return null;
  const hipAboveKnee = (knee.y - hip.y) / distance(knee, ankle);
  if (!Number.isFinite(hipAboveKnee)) return null;
  return {
    tMs: frame.tMs,
    kneeDeg: angleDeg(hip, knee, ankle),
    hipDeg: angleDeg(shoulder, hip, knee),
    elbowDeg: angleDeg(shoulder, elbow, wrist),
    hipAboveKnee,
  };
}
