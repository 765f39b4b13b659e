"worklet";

import {
  above,
  beside,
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
const CUT_THIGH = { kneeInset: 0.1, length: 0.12 };
const HANDS_FROM_SHOULDERS = { below: 0.13, above: 0.22, ahead: 0.11, wide: 0.14 };

/**
 * From the front or the rear the knee is not as far away as the hip, so a high or a low phone moves
 * it in the picture. From the side the model pushes it down below a plate. Either way the shin
 * looks too short or too long, which tells by about how much.
 */
function kneeShift(posture: Posture): number {
  if (!inPicture(posture, ["ankle"])) return 0;
  const endOn = frontality(posture) ** 4;
  const byPerspective = above(posture, "knee", "ankle") - KNEE_HEIGHT;
  const byPlate = Math.min(0, reach(posture, "knee", "ankle") - KNEE_HEIGHT);
  // Half, since the ankle may be the one that is off.
  return (endOn * byPerspective + (1 - endOn) * byPlate) / 2;
}

/** The model folds a leg that leaves the picture back into it, and a stump of thigh looks level. */
function thighIsCutOff(posture: Posture): boolean {
  const { left, right, stature } = posture;
  return (
    Math.min(left.knee.inset, right.knee.inset) / stature < CUT_THIGH.kneeInset &&
    reach(posture, "hip", "knee") < CUT_THIGH.length &&
    // From the front a whole thigh looks as short, but then the feet are plain to see.
    !seenOnBothSides(posture, ["ankle"])
  );
}

/** Behind the head, or clasped before the chest. */
function handsAreTogether(posture: Posture): boolean {
  // Crossed arms carry a front squat's bar with the elbows up and ahead, not out or down.
  const armsCrossed =
    above(posture, "shoulder", "elbow") < 0.06 &&
    spread(posture, "elbow") < 1.5 * spread(posture, "shoulder");
  return (
    frontality(posture) > 0.7 &&
    !armsCrossed &&
    spread(posture, "wrist") < 0.6 * spread(posture, "elbow")
  );
}

function handsAreOnBar(posture: Posture): boolean {
  const height = above(posture, "wrist", "shoulder");
  if (height < -HANDS_FROM_SHOULDERS.below) return false;
  // Behind a plate the hands are only guessed at: well enough to tell if they hang, and no more.
  if (!seenOnOneSide(posture, ["wrist"])) return true;
  const furthest =
    HANDS_FROM_SHOULDERS.ahead + HANDS_FROM_SHOULDERS.wide * frontality(posture) ** 2;
  return (
    height < HANDS_FROM_SHOULDERS.above &&
    Math.abs(beside(posture, "wrist", "shoulder")) < furthest &&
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
  // At the bottom the plate is over the arms, and the model puts them anywhere.
  holdsBar: (_bottom, top) => mostly(top, handsAreOnBar),
  // Hands that go down to the floor are picking something up.
  isPractice: (posture) => above(posture, "wrist", "ankle") > 0.12,
  bar: "shoulder",
  timedBy: "shoulder",
  showsStance: (posture) => shows(posture, KNEE),
  depth: {
    margin: (posture) => above(posture, "knee", "hip") + CREASE_ALLOWANCE - kneeShift(posture),
    unit: "height",
    doubt: 0.015,
    // Hips that far below the knees would be on the floor.
    isDoubtful: (posture) => thighIsCutOff(posture) || above(posture, "knee", "hip") > KNEE_HEIGHT,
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
  praise: { depth: "hit depth", lockout: "stood tall" },
  faults: ["barSinks", "kneesCave", "hipShift", "hipsRiseFirst", "heelsLift", "barDrift"],
  cameraAdvice:
    "Film from the side at hip height, about 3 m away, with head and feet in the picture.",
};
