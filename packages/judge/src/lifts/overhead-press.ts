"worklet";

import { pressLockout } from "./press-lockout";
import type { LiftRules } from "./rules";
import { forearmsPointUp, keepsGrip } from "../body/arms";
import { above, ELBOW, KNEE, shows, trunkLeanDeg } from "../body/measures";

/** The chin is below the mouth, and the bar above the wrists. */
const WRISTS_BELOW_MOUTH = 0.03;
const LOCKED_ELBOW_DEG = 155;
/** Lower hands are not yet holding a bar at the shoulders. */
const MAX_WRISTS_BELOW_SHOULDERS = 0.12;

export const OVERHEAD_PRESS: LiftRules = {
  startsAt: "bottom",
  height: (posture) => above(posture, "wrist", "shoulder"),
  minTravel: 0.1,
  isInPosition: (posture) =>
    trunkLeanDeg(posture) < 40 && above(posture, "shoulder", "wrist") < MAX_WRISTS_BELOW_SHOULDERS,
  isBottom: forearmsPointUp,
  holdsBar: keepsGrip,
  bar: "wrist",
  timedBy: "wrist",
  showsStance: (posture) => shows(posture, KNEE),
  depth: {
    margin: (posture) => above(posture, "mouth", "wrist") - WRISTS_BELOW_MOUTH,
    unit: "height",
    doubt: 0.012,
    joints: ELBOW,
    drawn: ELBOW,
    level: "mouth",
    title: "Press started too high",
    did: "the bar stayed above the chin",
    cue: "Start every rep with the bar at your collarbones.",
  },
  lockout: pressLockout(LOCKED_ELBOW_DEG, "Press until your arms are straight overhead."),
  praise: { depth: "pressed from below the chin", lockout: "locked out overhead" },
  faults: ["legDrive", "notStanding", "leanBack", "barDrift", "unevenLockout"],
  cameraAdvice:
    "Film from 45° off the front, far enough away to show your feet and the bar overhead.",
};
