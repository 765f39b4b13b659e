import type { Call, Evidence, RepResult } from "@sidejudge/core";

import type { CallFocus } from "./types";

/** Under half a frame: a margin is true of the deciding frame alone. */
const SAME_FRAME_MS = 8;

type DecidedCall = CallFocus & Evidence & { outcome: Call };

/** The call in focus, while the player stands on the frame that decided it. */
export function decidedCall(
  reps: RepResult[],
  focus: CallFocus | null,
  tMs: number,
): DecidedCall | null {
  const rep = focus && reps[focus.repIndex];
  if (!rep) return null;
  const evidence = rep.evidence[focus.call];
  const onFrame = Math.abs(evidence.tMs - tMs) < SAME_FRAME_MS;
  return onFrame ? { ...focus, ...evidence, outcome: rep[focus.call] } : null;
}
