import type { PoseTrack } from "@sidejudge/core";

import { above, beside, centre, spread } from "../body/measures";
import type { Posture } from "../body/posture";
import type { CallRule, LiftRules } from "../lifts/rules";
import { medianOf, mostly } from "../numbers";
import { findAscents, travelOf } from "./ascents";
import { makeCall } from "./calls";
import { describeRep, type Rep, type Turn } from "./rep";
import { readSamples, type Sample } from "./samples";
import { phaseOf } from "./timing";
import { readPostures } from "../body/postures";

/** Until a swing has this share of the longest, the lifter is still setting up. */
const SET_UP_SHARE = 0.5;
/** A last ascent that the take's end cuts off below this share is not counted. */
const CUT_OFF_SHARE = 0.7;
/** Further than this, in standing heights, the lifter has walked. */
const STEP = 0.3;
const SAME_HANDS = 0.035;
/** Out of position for less than this, the lifter was only misread. */
const MAX_AWAY_MS = 1200;
const MAX_HOLD_MS = 8000;

function staysPut(from: Sample, to: Sample): boolean {
  return Math.abs(centre(from, "knee").x - centre(to, "knee").x) < STEP * from.stature;
}

function keepsPosition(path: Sample[]): boolean {
  return path.every((sample, index) => {
    const last = path[index - 1] ?? sample;
    return sample.frameIndex - last.frameIndex <= 2 || sample.tMs - last.tMs < MAX_AWAY_MS;
  });
}

function isAttempt({ low, high, rising, falling }: Rep, rules: LiftRules): boolean {
  return (
    (rules.startsAt === "bottom" || falling.length > 0) &&
    keepsPosition(rising) &&
    high.samples.some(({ plausible }) => plausible) &&
    mostly(low.samples, rules.isBottom)
  );
}

function isLowered({ bottom, top, after, falling }: Rep): boolean {
  const descent = phaseOf(falling);
  return !!after && !!descent && descent.fromMs - top.tMs < MAX_HOLD_MS && staysPut(bottom, after);
}

function ascentMs({ rising }: Rep): number {
  const ascent = phaseOf(rising);
  return ascent ? ascent.toMs - ascent.fromMs : 0;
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
    makeCall(rep.high, rules.lockout).call === "pass"
  );
}

/** The set is over when the lifter stands up and no bar comes down again. */
function untilStandingUp(reps: Rep[], rules: LiftRules): Rep[] {
  const end = reps.findIndex((rep, index) => {
    const previous = reps[index - 1];
    return previous && !isLowered(rep) && !repeats(rep, previous, rules);
  });
  return end < 0 ? reps : reps.filter((rep, index) => index < end || isLowered(rep));
}

/** How far the rep's first movement goes. */
function openingTravel(rep: Rep, { startsAt }: LiftRules): number {
  return startsAt === "top" && rep.before ? rep.before.height - rep.bottom.height : travelOf(rep);
}

function reachesAnEnd({ low, high }: Rep, { depth, lockout }: LiftRules): boolean {
  const nearlyPasses = (turn: Turn, rule: CallRule): boolean =>
    (makeCall(turn, rule).evidence.margin ?? -Infinity) > -rule.doubt;
  return nearlyPasses(low, depth) || nearlyPasses(high, lockout);
}

/** Those that pass the test, or all of them where none does. */
function preferring(reps: Rep[], test: (rep: Rep) => boolean): Rep[] {
  return reps.some(test) ? reps.filter(test) : reps;
}

/** Drops what comes before and after the set: unracking, and moving about with empty hands. */
function trimToSet(attempts: Rep[], rules: LiftRules): Rep[] {
  const barred = preferring(attempts, (rep) => rep.holdsBar);
  const candidates = new Set(preferring(barred, (rep) => reachesAnEnd(rep, rules)));
  const longest = Math.max(...Array.from(candidates, travelOf));
  const isCutOff = (rep: Rep): boolean =>
    !rep.after && !rep.high.whole && travelOf(rep) < CUT_OFF_SHARE * longest;
  return attempts.slice(
    attempts.findIndex(
      (rep) => candidates.has(rep) && openingTravel(rep, rules) >= SET_UP_SHARE * longest,
    ),
    attempts.findLastIndex((rep) => candidates.has(rep) && !isCutOff(rep)) + 1,
  );
}

export function findReps(track: PoseTrack, rules: LiftRules): Rep[] {
  const samples = readSamples(readPostures(track, rules.lockout.joints), rules);
  const attempts = findAscents(samples, rules)
    .map((ascent) => describeRep(ascent, samples, rules))
    .filter((rep) => isAttempt(rep, rules));
  const set = trimToSet(attempts, rules);
  return rules.endsEmptyHanded ? untilStandingUp(set, rules) : set;
}
