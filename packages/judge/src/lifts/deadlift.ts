"worklet";

import { keepsGrip } from "../body/arms";
import { leanDeg } from "../body/geometry";
import {
  above,
  backwardLeanDeg,
  beside,
  centre,
  ELBOW,
  extensionDeg,
  HIP,
  hipExtensionDeg,
  inPicture,
  KNEE,
  pictureDeg,
  shows,
} from "../body/measures";
import type { Posture } from "../body/posture";
import { mostly } from "../numbers";
import type { LiftRules } from "./rules";

const ARM = 0.31;
/** A loaded bar lies about 0.1 below the knees. The rest is the model's error behind a plate. */
const MIN_HANDS_BELOW_KNEES = 0.03;
/** At lockout a plate hides the knee from the side, and the model then bends it. */
const LOCKED_KNEE_DEG = 150;
const LOCKED_HIP_DEG = 160;
const HANGING_ELBOW_DEG = 135;
const HANGING_HEAD_DEG = 52;

/** The arms hang straight, so the shoulders tell where the hands are when a plate hides them. */
function handsBelowKnees(posture: Posture): number {
  const hang = Math.sqrt(Math.max(0, ARM ** 2 - beside(posture, "wrist", "shoulder") ** 2));
  return Math.max(above(posture, "knee", "wrist"), hang - above(posture, "shoulder", "knee"));
}

function armsHang(posture: Posture): boolean {
  return (
    pictureDeg(posture, ELBOW) > HANGING_ELBOW_DEG && above(posture, "shoulder", "wrist") > ARM / 2
  );
}

/** Leaning back closes the angle again from the other side, and is still locked. */
function hipsThroughDeg(posture: Posture): number {
  return backwardLeanDeg(posture) > 5 ? 180 : hipExtensionDeg(posture);
}

export const DEADLIFT: LiftRules = {
  startsAt: "bottom",
  // Not the ankles: behind a plate the model puts them on top of it.
  height: (posture) => above(posture, "shoulder", "knee"),
  minTravel: 0.1,
  isInPosition: (posture) => above(posture, "shoulder", "wrist") > 0.1,
  isBottom: (posture) => handsBelowKnees(posture) > -0.1,
  holdsBar: (bottom, top) => keepsGrip(bottom, top) && mostly(top, armsHang),
  endsEmptyHanded: true,
  bar: "wrist",
  timedBy: "shoulder",
  hasFixedTravel: true,
  showsStance: (posture) => shows(posture, ["knee"]),
  depth: {
    margin: (posture) => handsBelowKnees(posture) - MIN_HANDS_BELOW_KNEES,
    unit: "height",
    doubt: 0.02,
    joints: ELBOW,
    drawn: ELBOW,
    level: "knee",
    title: "Not from the floor",
    did: "the bar started too high",
    cue: "Set the bar down between reps.",
  },
  lockout: {
    margin: (posture) =>
      Math.min(
        extensionDeg(posture, KNEE) - LOCKED_KNEE_DEG,
        hipsThroughDeg(posture) - LOCKED_HIP_DEG,
      ),
    unit: "deg",
    doubt: 10,
    // Landmarks don't show a slumped upper back, but a head that hangs forward goes with one.
    isDoubtful: (posture) =>
      !inPicture(posture, ["ear"]) ||
      leanDeg(centre(posture, "shoulder"), centre(posture, "ear")) > HANGING_HEAD_DEG,
    joints: HIP,
    drawn: ["shoulder", "hip", "knee", "ankle"],
    title: "No lockout",
    did: "the hips or knees stayed short of straight",
    cue: "Finish tall, with hips through and shoulders back.",
  },
  praise: { depth: "pulled from the floor", lockout: "locked out" },
  faults: [
    "barSinks",
    "hitch",
    "hipsRiseFirst",
    "barDrift",
    "leanBack",
    "kneesCave",
    "unevenLockout",
  ],
  cameraAdvice:
    "Film from 45° off the front at hip height, so that no plate hides your knees, and finish with your head up and in the picture.",
};
