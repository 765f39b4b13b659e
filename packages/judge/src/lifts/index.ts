"worklet";

import type { Discipline } from "@sidejudge/core";

import { BENCH } from "./bench";
import { DEADLIFT } from "./deadlift";
import { OVERHEAD_PRESS } from "./overhead-press";
import type { LiftRules } from "./rules";
import { SQUAT } from "./squat";

export const LIFTS: Record<Discipline, LiftRules> = {
  squat: SQUAT,
  bench: BENCH,
  deadlift: DEADLIFT,
  ohp: OVERHEAD_PRESS,
};
