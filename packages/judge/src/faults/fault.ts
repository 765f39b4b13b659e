import type { Evidence } from "@sidejudge/core";

import type { LiftRules } from "../lifts/rules";
import type { Rep } from "../reps/rep";

/** The front stands for the rear too. */
export type View = "side" | "diagonal" | "front";

export type Fault = {
  title: string;
  /** What the rep did, to be followed by the amount. */
  did: string;
  cue: string;
  /** Whether a referee would turn the lift down. Any other fault is one of style. */
  noLift?: true;
  /** The views that can show it, if not all. */
  views?: readonly View[];
  /** How much of it a rep has; 0 where that can't be seen. */
  measure: (rep: Rep, rules: LiftRules) => number;
  unit: Evidence["unit"];
  /** The most that is no fault. */
  limit: number;
};
