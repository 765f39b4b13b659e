import type { Discipline, PoseTrack } from "@sidejudge/core";

import { LIFTS } from "./lifts";
import type { CallRule } from "./lifts/rules";
import { makeCall } from "./reps/calls";
import { findReps } from "./reps/find-reps";
import type { TimeSpan } from "./reps/phase";
import type { Turn } from "./reps/rep";

const AROUND_MS = 260;
/** A pass by this many times the model's error stands, whatever lies between the frames. */
const SAFE_DOUBTS = 2;

function spanAt(turn: Turn, rule: CallRule): TimeSpan[] {
  const { tMs, margin } = makeCall(turn, rule).evidence;
  const settled = margin !== null && margin > SAFE_DOUBTS * rule.doubt && turn.samples.length > 1;
  return settled ? [] : [{ fromMs: tMs - AROUND_MS, toMs: tMs + AROUND_MS }];
}

/** The stretches of a coarse track where more frames could change a call. They may overlap. */
export function decidingSpans(track: PoseTrack, discipline: Discipline): TimeSpan[] {
  const rules = LIFTS[discipline];
  return findReps(track, rules).flatMap(({ low, high }) => [
    ...spanAt(low, rules.depth),
    ...spanAt(high, rules.lockout),
  ]);
}
