import { BADGE_MIN_SCORE, type Verdict } from "@sidejudge/core";

import { CALL_NAMES } from "@/features/playback/types";
import { CALL_TITLES, CALL_WORDS } from "@/features/playback/wording";
import { countOf } from "@/lib/format";

/** The two see different frames, so scores this close are the same finding. */
const SCORE_TOLERANCE = 5;

function repDifferences(device: Verdict, server: Verdict): string[] {
  if (device.reps.length !== server.reps.length) {
    return [`It counted ${countOf(server.reps.length, "rep")}, not ${device.reps.length}.`];
  }
  return server.reps.flatMap((rep, index) =>
    CALL_NAMES.filter((name) => rep[name] !== device.reps[index]?.[name]).map(
      (name) => `${CALL_TITLES[name]} on rep ${index + 1}: ${CALL_WORDS[rep[name]]}.`,
    ),
  );
}

/** Where the server's verdict overturns the provisional one, a sentence each. */
export function disagreements(device: Verdict, server: Verdict): string[] {
  const scoreDiffers =
    Math.abs(device.score - server.score) > SCORE_TOLERANCE ||
    device.score >= BADGE_MIN_SCORE !== server.score >= BADGE_MIN_SCORE;
  return [
    ...repDifferences(device, server),
    ...(scoreDiffers ? [`The score is ${server.score}, not ${device.score}.`] : []),
  ];
}
