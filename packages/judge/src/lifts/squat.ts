"worklet";

import {
  above,
  extensionDeg,
  frontality,
  hipExtensionDeg,
  inPicture,
  KNEE,
  reach,
  seenOnBothSides,
  seenOnOneSide,
  shows,
  spaceDeg,
  spread,
  trunkLeanDeg,
} from "../body/measures";
import type { Posture } from "../body/posture";
import { mostly } from "../numbers";
import type { LiftRules } from "./rules";

/** With the hip crease level with the top of the knee, the hip landmark is this far above the knee's. */
const CREASE_ALLOWANCE = 0.024;
/** How far the knee is above the ankle at the bottom of a squat. */
const KNEE_HEIGHT = 0.18;
const LOCKED_KNEE_DEG = 160;
/** A bar on the back keeps even an upright lifter leaning a little. */
const UPRIGHT_HIP_DEG = 148;
const BENT_KNEE_DEG = 140;
const MAX_HAND_TO_SHOULDER = 0.22;
const MAX_HAND_BELOW_SHOULDER = 0.13;

/**
 * From the front or the rear the knee is not as far away as the hip, so a high or a low phone moves
 * it in the picture. The shin then looks too short or too long, which tells by about how much.
 */
function kneeShift(posture: Posture): number {
  if (!inPicture(posture, ["ankle"])) return 0;
  return (frontality(posture) ** 4 * (above(posture, "knee", "ankle") - KNEE_HEIGHT)) / 2;
}

function handsAreTogether(posture: Posture): boolean {
  if (frontality(posture) < 0.9 || !seenOnBothSides(posture, ["wrist"])) return false;
  // Crossed arms carry a front squat's bar with the elbows up and ahead, not out or down.
  const armsCrossed =
    above(posture, "shoulder", "elbow") < 0.06 &&
    spread(posture, "elbow") < 1.5 * spread(posture, "shoulder");
  return !armsCrossed && spread(posture, "wrist") < 0.8 * spread(posture, "shoulder");
}

function handsAreAtShoulders(posture: Posture): boolean {
  if (above(posture, "shoulder", "wrist") > MAX_HAND_BELOW_SHOULDER) return false;
  // Behind a plate the hands are only guessed at: well enough to tell if they hang, and no more.
  if (!seenOnOneSide(posture, ["wrist"])) return true;
  // A wide grip shows only from the front.
  const furthest = MAX_HAND_TO_SHOULDER + 0.08 * frontality(posture);
  return reach(posture, "shoulder", "wrist") < furthest && !handsAreTogether(posture);
}

export const SQUAT: LiftRules = {
  startsAt: "top",
  // Both the knee and the ankle, so that a plate or a rack over one of them does half the harm.
  height: (posture) => (above(posture, "hip", "ankle") + above(posture, "hip", "knee")) / 2,
  minTravel: 0.07,
  isInPosition: (posture) => trunkLeanDeg(posture) < 90,
  isBottom: (posture) => spaceDeg(posture, KNEE) < BENT_KNEE_DEG,
  holdsBar: (bottom, top) =>
    mostly(bottom.concat(top), handsAreAtShoulders) && mostly(top, handsAreAtShoulders),
  bar: "shoulder",
  showsStance: (posture) => shows(posture, KNEE),
  depth: {
    margin: (posture) => above(posture, "knee", "hip") + CREASE_ALLOWANCE - kneeShift(posture),
    unit: "height",
    doubt: 0.015,
    joints: ["hip", "knee"],
    drawn: ["hip", "knee"],
    level: "knee",
    title: "Squat too high",
    did: "the hips stopped above depth",
    cue: "Sit down until the hip crease is below the top of the knee.",
  },
  lockout: {
    margin: (posture) =>
      Math.min(
        extensionDeg(posture, KNEE) - LOCKED_KNEE_DEG,
        hipExtensionDeg(posture) - UPRIGHT_HIP_DEG,
      ),
    unit: "deg",
    doubt: 8,
    joints: ["hip", "knee"],
    drawn: ["shoulder", "hip", "knee", "ankle"],
    title: "No lockout",
    did: "the knees or hips stayed short of straight",
    cue: "Stand tall on locked knees before the next rep.",
  },
  faults: ["barSinks", "kneesCave", "hipShift", "hipsRiseFirst", "heelsLift", "barDrift"],
  cameraAdvice:
    "Film from the side at hip height, about 3 m away, with head and feet in the picture.",
};
