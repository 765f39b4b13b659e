import {
  ARM_M,
  barCentre,
  BODY,
  footAt,
  heightLeft,
  LEG_M,
  type Posture,
  shoulderOf,
  trunkAt,
} from "../figure";
import type { FullScript } from "../script";
import { on, point } from "../space";
import { BENCH_TOP_M } from "./bench";
import { handDriftM, handLagM, type Moment, type Movement } from "./movement";

const HALF_STANCE_M = 0.16;
const HALF_GRIP_M = 0.29;
const TRAVEL_M = 0.57;
const SEATED_HIPS = point(0, BENCH_TOP_M + 0.1, -0.4);
const CHIN_BELOW_HEAD_M = 0.115;

function posture(moment: Moment, script: FullScript): Posture {
  const { drop, shown } = moment;
  const hipsZ = 0.12 * shown("leanBack") - 0.04 * shown("legDrive");
  const legsM = heightLeft(LEG_M, HALF_STANCE_M - BODY.halfHips, hipsZ) - 0.12 * shown("legDrive");
  const hips = shown("seated") ? SEATED_HIPS : point(0, BODY.ankle + legsM, hipsZ);
  const trunk = trunkAt(hips, -26 * shown("leanBack"));
  const shoulder = shoulderOf(trunk, 1);
  const halfGripM = HALF_GRIP_M + handDriftM(moment, script);
  const barY = shoulder.y + heightLeft(ARM_M, halfGripM - shoulder.x, 0) - TRAVEL_M * drop;
  // The bar stays ahead of the face until it has cleared the head.
  const barZ = shoulder.z + 0.17 * (1 - (1 - drop) ** 2) + 0.18 * shown("barDrift");
  return {
    trunk,
    headPitchDeg: -15 * shown("leanBack"),
    foot: (sign) => footAt(sign * HALF_STANCE_M, sign * 12),
    kneeAim: (sign) => point(sign * 0.25, 0.3, 1),
    grip: (sign) => point(sign * halfGripM, barY - handLagM(moment, sign), barZ),
    elbowAim: (sign) => point(sign * 0.55, -1, 0.6),
  };
}

export const OVERHEAD_PRESS: Movement = {
  startsAt: "bottom",
  softDrop: 0.16,
  maxDepthCm: 10,
  posture,
  depthM: (figure) => on(figure.head, 0, -CHIN_BELOW_HEAD_M, 0).y - barCentre(figure).y,
};
