import type { PoseTrack } from "@sidejudge/core";

import { readPostures } from "../body/postures";
import type { CallRule, LiftRules } from "../lifts/rules";
import { mostly } from "../numbers";
import { findAscents, onlyRises, openingTravel, travelOf } from "./ascents";
import { marginOf } from "./calls";
import { withoutPhantoms } from "./phantoms";
import type { Trace } from "./phase";
import { describeRep, type Rep, type Turn } from "./rep";
import { readSamples, type Sample } from "./samples";
import { withoutStandingUp } from "./standing-up";

/** Until a swing has this share of the longest, the lifter is still setting up. */
const SET_UP_SHARE = 0.5;
/** A last ascent that the take's end cuts off below this share is not counted. */
const CUT_OFF_SHARE = 0.7;
/** Out of position for less than this, the lifter was only misread. */
const MAX_AWAY_MS = 1200;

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

function reachesAnEnd({ low, high }: Rep, { depth, lockout }: LiftRules): boolean {
  const nearlyPasses = (turn: Turn, rule: CallRule): boolean => marginOf(turn, rule) > -rule.doubt;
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
  const first = attempts.findIndex(
    (rep) => candidates.has(rep) && openingTravel(rep, rules) >= SET_UP_SHARE * longest,
  );
  const last = attempts.findLastIndex((rep) => candidates.has(rep) && !isCutOff(rep));
  return attempts.slice(first < 0 ? last : first, last + 1);
}

export function findReps(track: PoseTrack, rules: LiftRules, barTrace: Trace = []): Rep[] {
  const samples = readSamples(readPostures(track, rules.lockout.joints), rules);
  const attempts = findAscents(samples, rules)
    .map((ascent) => describeRep(ascent, samples, rules))
    .filter((rep) => isAttempt(rep, rules))
    .filter((rep, index, all) => !onlyRises(rep, all[index - 1], rules));
  const set = withoutPhantoms(trimToSet(attempts, rules), samples, rules, barTrace);
  return rules.endsEmptyHanded ? withoutStandingUp(set, rules) : set;
}
