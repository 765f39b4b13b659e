import { above, beside, centre, spread } from "../body/measures";
import type { Posture } from "../body/posture";
import type { LiftRules } from "../lifts/rules";
import { medianOf } from "../numbers";
import { makeCall, meets } from "./calls";
import { phaseOf } from "./phase";
import type { Rep } from "./rep";
import type { Sample } from "./samples";

/** Further than this, in standing heights, the lifter has walked. */
const STEP = 0.3;
const SAME_HANDS = 0.035;
const MAX_HOLD_MS = 8000;

function staysPut(from: Sample, to: Sample): boolean {
  return Math.abs(centre(from, "knee").x - centre(to, "knee").x) < STEP * from.stature;
}

function isLowered({ bottom, top, after, falling }: Rep): boolean {
  const descent = phaseOf(falling);
  return !!after && !!descent && descent.fromMs - top.tMs < MAX_HOLD_MS && staysPut(bottom, after);
}

function ascentMs({ rising }: Rep): number {
  const ascent = phaseOf(rising);
  return ascent ? ascent.toMs - ascent.fromMs : 0;
}

/** Who stands up from the bar looks down at it, so a doubted lockout must follow another such. */
function locksOutAlike(rep: Rep, previous: Rep, { lockout }: LiftRules): boolean {
  const [call, before] = [rep, previous].map(({ high }) => makeCall(high, lockout).call);
  return call === "pass" || (call === before && meets(rep.high, lockout));
}

/** A last rep that is dropped ends with the hands where they were before, and is no quicker. */
function repeats(rep: Rep, previous: Rep, rules: LiftRules): boolean {
  const hands = [
    (posture: Posture) => spread(posture, "wrist"),
    (posture: Posture) => beside(posture, "wrist", "hip"),
    (posture: Posture) => above(posture, "wrist", "hip"),
  ].map((place) => medianOf(rep.high.samples, place) - medianOf(previous.high.samples, place));
  return (
    hands.every((change) => Math.abs(change) < SAME_HANDS) &&
    ascentMs(rep) > 0.85 * ascentMs(previous) &&
    locksOutAlike(rep, previous, rules)
  );
}

/** Standing up from the phone or from the bar moves like a rep, but no bar comes down after it. */
export function withoutStandingUp(attempts: Rep[], rules: LiftRules): Rep[] {
  const reps = attempts.slice(Math.max(0, attempts.findIndex(isLowered)));
  return reps.filter((rep, index) => {
    const previous = reps[index - 1];
    return !previous || isLowered(rep) || (isLowered(previous) && repeats(rep, previous, rules));
  });
}
