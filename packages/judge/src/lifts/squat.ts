"worklet";

import {
  above,
  extensionDeg,
  frontality,
  HIP,
  KNEE,
  reach,
  seenOnBothSides,
  spaceDeg,
  spread,
  trunkLeanDeg,
} from "../body/measures";
import type { Posture } from "../body/posture";
import { mostly } from "../numbers";
import type { LiftRules } from "./rules";

/** With the hip crease level with the top of the knee, the hip landmark is this far above the knee's. */
const CREASE_ALLOWANCE = 0.024;
/** From the front the thighs hide the hips, and the model places them higher still. */
const FRONT_ALLOWANCE = 0.008;
const LOCKED_KNEE_DEG = 160;
/** A bar on the back keeps even an upright lifter leaning a little. */
const UPRIGHT_HIP_DEG = 148;
const BENT_KNEE_DEG = 135;
const MAX_HAND_TO_SHOULDER = 0.22;
const MAX_HAND_BELOW_SHOULDER = 0.13;

function handsAreTogether(posture: Posture): boolean {
  if (frontality(posture) < 0.9 || !seenOnBothSides(posture, ["wrist"])) return false;
  // Crossed arms carry a front squat's bar with the elbows up and ahead, not out or down.
  const armsCrossed =
    above(posture, "shoulder", "elbow") < 0.06 &&
    spread(posture, "elbow") < 1.5 * spread(posture, "shoulder");
  return !armsCrossed && spread(posture, "wrist") < 0.8 * spread(posture, "shoulder");
}

function handsAreAtShoulders(posture: Posture): boolean {
  // A wide grip shows only from the front.
  const furthest = MAX_HAND_TO_SHOULDER + 0.08 * frontality(posture);
  return (
    reach(posture, "shoulder", "wrist") < furthest &&
    above(posture, "shoulder", "wrist") < MAX_HAND_BELOW_SHOULDER &&
    !handsAreTogether(posture)
  );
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
  depth: {
    margin: (posture) =>
      above(posture, "knee", "hip") + CREASE_ALLOWANCE + FRONT_ALLOWANCE * frontality(posture),
    unit: "height",
    doubt: 0.012,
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
        extensionDeg(posture, HIP) - UPRIGHT_HIP_DEG,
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
