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
import { cos, type Part, point, sin, solveRising } from "../space";
import { handDriftM, handLagM, type Moment, type Movement } from "./movement";

export const PLATE_RADIUS_M = 0.225;

/** The angles are those at the floor. */
const CONVENTIONAL = { halfStanceM: 0.14, halfGripM: 0.26, toesDeg: 10, kneeDeg: 80, pitchDeg: 64 };
const SUMO = { halfStanceM: 0.42, halfGripM: 0.185, toesDeg: 40, kneeDeg: 76, pitchDeg: 56 };

function posture(moment: Moment, script: FullScript): Posture {
  const { shown } = moment;
  // The bar falls with the square of the angles, and it is the bar that keeps the script's time.
  const drop = Math.sqrt(Math.max(0, moment.drop));
  const style = script.sumo ? SUMO : CONVENTIONAL;

  function hinged(kneeBendDeg: number, pitchDeg: number): Part {
    const z = 0.13 * drop - 0.17 * shown("leanBack") * (1 - drop) - BODY.torso * sin(pitchDeg);
    const legsM = heightLeft(LEG_M * cos(kneeBendDeg / 2), style.halfStanceM - BODY.halfHips, z);
    return trunkAt(point(0, BODY.ankle + legsM, z), pitchDeg);
  }

  // A fault of the knees is made up for by the back, so that the bar keeps its height.
  const cleanBendDeg = style.kneeDeg * drop ** 1.2;
  const cleanY = shoulderOf(hinged(cleanBendDeg, style.pitchDeg * drop), 1).y;
  const bendDeg =
    cleanBendDeg * (1 - Math.min(0.9, 1.6 * shown("hipsRiseFirst"))) +
    0.35 * style.pitchDeg * shown("hitch");
  const hingeDeg =
    bendDeg === cleanBendDeg
      ? style.pitchDeg * drop
      : solveRising((deg) => cleanY - shoulderOf(hinged(bendDeg, deg), 1).y, 0, 100);
  const trunk = hinged(bendDeg, hingeDeg - 21 * shown("leanBack"));

  const shoulder = shoulderOf(trunk, 1);
  const halfGripM = style.halfGripM + handDriftM(moment, script);
  const barZ = 0.11 + 0.17 * shown("barDrift");
  const barY = shoulder.y - heightLeft(ARM_M, halfGripM - shoulder.x, barZ - shoulder.z);
  const kneesOutDeg = style.toesDeg - (style.toesDeg + 20) * shown("kneesCave");
  return {
    trunk,
    headPitchDeg: 0.5 * hingeDeg,
    foot: (sign) => footAt(sign * style.halfStanceM, sign * style.toesDeg),
    kneeAim: (sign) => point(sign * sin(kneesOutDeg), 0.2, cos(kneesOutDeg)),
    grip: (sign) => point(sign * halfGripM, barY + 0.6 * handLagM(moment, -sign), barZ),
    elbowAim: (sign) => point(sign * 0.5, 0, -1),
  };
}

export const DEADLIFT: Movement = {
  startsAt: "bottom",
  softDrop: 0.18,
  maxDepthCm: 0,
  posture,
  depthM: (figure) => PLATE_RADIUS_M - barCentre(figure).y,
};
