import {
  ARM_M,
  BODY,
  footAt,
  heightLeft,
  LEG_M,
  type Posture,
  shoulderOf,
  trunkAt,
} from "../figure";
import type { FullScript } from "../script";
import { asinDeg, cos, move, on, type Part, point, sin } from "../space";
import type { Moment, Movement } from "./movement";

const HALF_STANCE_M = 0.21;
const STANDING_M = heightLeft(LEG_M, HALF_STANCE_M - BODY.halfHips, 0);
const TRAVEL_M = 0.6;

type Arms = Pick<Posture, "grip" | "elbowAim">;

function armsOnBar(trunk: Part): Arms {
  return {
    grip: (sign) => on(trunk, sign * 0.42, BODY.torso + 0.035, -0.075),
    elbowAim: (sign) => move(point(sign * 0.3, 0, -0.2), trunk.up, -1),
  };
}

function armsSwinging(trunk: Part, drop: number): Arms {
  const swingDeg = 95 * drop;
  return {
    grip: (sign) =>
      move(
        shoulderOf(trunk, sign),
        point(sign * 0.15 * cos(2 * swingDeg), -cos(swingDeg), sin(swingDeg)),
        ARM_M * 0.98,
      ),
    elbowAim: (sign) => point(sign * 0.3, -sin(swingDeg), -cos(swingDeg)),
  };
}

function posture({ drop, shown }: Moment, script: FullScript): Posture {
  const legsM = STANDING_M - TRAVEL_M * drop;
  const foldDeg = 90 - asinDeg(legsM / STANDING_M);
  const sitBackM = 0.19 * sin(1.5 * foldDeg);
  const forwardM = 0.06 * shown("barDrift") + 0.04 * shown("heelsLift");
  const hips = point(0.1 * shown("hipShift"), BODY.ankle + legsM, forwardM - sitBackM);
  // The lean that keeps the bar over the middle of the foot.
  const balancedDeg = asinDeg((sitBackM + 0.06) / BODY.torso);
  const pitchDeg = balancedDeg + 24 * shown("hipsRiseFirst") + 11 * shown("barDrift");
  const trunk = trunkAt(hips, pitchDeg);
  return {
    trunk,
    headPitchDeg: 0.3 * pitchDeg,
    foot: (sign) => footAt(sign * HALF_STANCE_M, sign * 20, 20 * shown("heelsLift")),
    kneeAim: (sign) => point(sign * (0.45 - 0.65 * shown("kneesCave")), 0.2, 1),
    ...(script.bar ? armsOnBar(trunk) : armsSwinging(trunk, drop)),
  };
}

export const SQUAT: Movement = {
  startsAt: "top",
  softDrop: 0.1,
  maxDepthCm: 16,
  posture,
  // The thigh is drawn with its upper edge equally far from both joints, so the hip crease is as
  // far below the top of the knee as the hip is below the knee.
  depthM: ({ left }) => left.knee.y - left.hip.y,
};
