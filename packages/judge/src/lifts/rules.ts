import type { Evidence, RepResult } from "@sidejudge/core";

import type { JointName, Posture } from "../body/posture";

export type CallName = keyof RepResult["evidence"];

export type CallRule = {
  /** How far one frame is past the rule (positive) or short of it. */
  margin: (posture: Posture) => number;
  unit: Evidence["unit"];
  /** A miss smaller than this is within the model's error, so the call is unclear. */
  doubt: number;
  /** Whether something in the frame forbids a pass without proving a fail. */
  isDoubtful?: (posture: Posture) => boolean;
  /** The joints without which there is no call. */
  joints: readonly JointName[];
  /** The chain of joints to draw as evidence. */
  drawn: readonly JointName[];
  /** The joint whose height has to be reached, if there is one. */
  level?: JointName;
  title: string;
  /** What a failed rep did, to be followed by the margin. */
  did: string;
  cue: string;
};

export type FaultId =
  | "barSinks"
  | "hitch"
  | "legDrive"
  | "notStanding"
  | "kneesCave"
  | "hipShift"
  | "hipsRiseFirst"
  | "heelsLift"
  | "barDrift"
  | "hipsLift"
  | "elbowFlare"
  | "unevenLockout"
  | "leanBack";

/** All that is particular to one lift. The live light and the verdict both go by it. */
export type LiftRules = {
  startsAt: "top" | "bottom";
  /** Rises and falls with the bar, in standing heights. Reps are its swings. */
  height: (posture: Posture) => number;
  /** The smallest swing of `height` that is a rep. */
  minTravel: number;
  /** Whether the body is placed as it is all through this lift. */
  isInPosition: (posture: Posture) => boolean;
  /** Whether a frame could be the bottom of a rep, however short. */
  isBottom: (posture: Posture) => boolean;
  /** Whether the hands are on a bar, given the frames at both ends of a rep and on its way up. */
  holdsBar: (bottom: Posture[], top: Posture[], rising: Posture[]) => boolean;
  /** Whether a bottom with empty hands can only be a rep for practice, which the live count takes. */
  isPractice?: (posture: Posture) => boolean;
  /** Whether a lifter who has put the bar down goes through the same motion once more. */
  endsEmptyHanded?: true;
  /** The joints that the bar moves with. */
  bar: JointName;
  /** The joints that keep pace with the bar and that the model follows best. A device times phases on them. */
  timedBy: JointName;
  /** Whether the chest or the floor stops the bar, so that every full rep moves it equally far. */
  hasFixedTravel?: true;
  /** Whether enough of the legs shows to tell this lift from an easier one. The badge needs it. */
  showsStance: (posture: Posture) => boolean;
  depth: CallRule;
  lockout: CallRule;
  /** What the lifter did to pass each call, to follow "You". */
  praise: Record<CallName, string>;
  faults: readonly FaultId[];
  cameraAdvice: string;
};
