"worklet";

import type { CallRule } from "./rules";
import { pressedOutDeg } from "../body/arms";
import { ELBOW } from "../body/measures";

export function pressLockout(lockedElbowDeg: number, cue: string): CallRule {
  return {
    margin: (posture) => {
      "worklet";
      return pressedOutDeg(posture) - lockedElbowDeg;
    },
    unit: "deg",
    doubt: 8,
    joints: ELBOW,
    drawn: ELBOW,
    title: "No lockout",
    did: "the elbows stayed short of straight",
    cue,
  };
}
