import type { CallRule, LiftRules } from "../lifts/rules";
import { median, quantile } from "../numbers";
import { between, highest, lowest, partWay, type Sample, shareOfWay, valueNear } from "./samples";
import { followSwing, startSwing } from "./swing";

/** One way up. `before` is the top that it came down from, `after` the bottom that it went on to. */
export type Ascent = { before?: Sample; bottom: Sample; top: Sample; after?: Sample };

/** Beside a full rep, a swing smaller than this share of it is a wobble. */
const WOBBLE_SHARE = 0.35;

const QUICKEST_REP_MS = 700;
/** A top that misses lockout by this many times the model's error was never meant as the end. */
const FAR_DOUBTS = 4;
/** Nor was one that the next top passes by this share of the travel. */
const HIGHER_SHARE = 0.2;
const SETTLE_MS = 1000;
const LIFT_OFF_MS = 2500;

function findTurns(samples: Sample[], minTravel: number): Sample[] {
  const [first] = samples;
  if (!first) return [];
  const swing = startSwing(first);
  const turns = samples.flatMap((sample) => followSwing(swing, sample, minTravel) ?? []);
  return turns.length === 0 ? [] : [...turns, swing.direction === "up" ? swing.high : swing.low];
}

function ascentsAlong(turns: Sample[]): Ascent[] {
  return turns.flatMap((bottom, index) => {
    const top = turns[index + 1];
    if (!top || top.height < bottom.height) return [];
    return { before: turns[index - 1], bottom, top, after: turns[index + 2] };
  });
}

export function travelOf({ bottom, top }: Ascent): number {
  return top.height - bottom.height;
}

/** How far the first movement of the rep goes, which is down for a lift that starts at the top. */
export function openingTravel(ascent: Ascent, { startsAt }: LiftRules): number {
  const { bottom, before = bottom } = ascent;
  return startsAt === "top" ? before.height - bottom.height : travelOf(ascent);
}

/**
 * A lift that starts at the top comes down before it goes up. Hands that fell from the racked bar
 * and are raised later start at the bottom of the rep before, and hardly come down at all.
 */
export function onlyRises(ascent: Ascent, previous: Ascent | undefined, rules: LiftRules): boolean {
  if (!previous || !ascent.before || rules.startsAt !== "top") return false;
  return (
    shareOfWay(ascent.before, previous.bottom, previous.top) < WOBBLE_SHARE &&
    openingTravel(ascent, rules) < WOBBLE_SHARE * travelOf(ascent)
  );
}

function marginsAround(samples: Sample[], { index }: Sample, rule: CallRule): number[] {
  return [-200, -100, 0, 100, 200].map((offsetMs) =>
    valueNear(samples, index, offsetMs, rule.margin),
  );
}

/** Whether `next` only takes up again where the bar sank, short of both lockout and depth. */
function resumes(first: Ascent, next: Ascent, samples: Sample[], rules: LiftRules): boolean {
  if (next.bottom.tMs - first.bottom.tMs < QUICKEST_REP_MS) return true;
  const share = (sample: Sample): number => shareOfWay(sample, first.bottom, first.top);
  const isDeep = ({ bottom }: Ascent): boolean =>
    quantile(marginsAround(samples, bottom, rules.depth), 0.75) >= 0;
  const doubtsShort =
    -median(marginsAround(samples, first.top, rules.lockout)) / rules.lockout.doubt;
  // The higher the bar goes afterwards, the less a straight-looking limb counts.
  const stalled = doubtsShort > FAR_DOUBTS * (1 - Math.max(0, share(next.top) - 1) / HIGHER_SHARE);
  // Half reps that stay in one place are reps of their own.
  const climbs = share(next.bottom) > 0.3 || share(next.top) > 1.5;
  return stalled && !isDeep(next) && (isDeep(first) || climbs);
}

function joinResumed(ascents: Ascent[], samples: Sample[], rules: LiftRules): Ascent[] {
  const joined: Ascent[] = [];
  for (const next of ascents) {
    const first = joined.at(-1);
    if (first && resumes(first, next, samples, rules)) {
      first.top = next.top;
      first.after = next.after;
    } else {
      joined.push({ ...next });
    }
  }
  return joined;
}

/** Ends the ascent at its lockout, whatever the lifter rose to when racking or walking off. */
export function endAtLockout(ascent: Ascent, samples: Sample[], rules: LiftRules): Ascent {
  const rising = between(samples, ascent.bottom, ascent.top);
  const high = partWay(ascent.bottom, ascent.top, 0.7);
  const locked = rising.find(
    (sample) => sample.plausible && sample.height >= high && rules.lockout.margin(sample) >= 0,
  );
  if (!locked) return ascent;
  const settling = rising.filter(({ tMs }) => tMs >= locked.tMs && tMs <= locked.tMs + SETTLE_MS);
  return { ...ascent, top: highest(locked, settling) };
}

/** Starts the ascent where the bar last rested, however long the set-up before it. */
function startAtLiftOff(ascent: Ascent, samples: Sample[], rules: LiftRules): Ascent {
  const low = between(samples, ascent.bottom, ascent.top).filter(
    ({ height }) => height <= partWay(ascent.bottom, ascent.top, WOBBLE_SHARE),
  );
  const liftOff =
    low.findLast((sample) => rules.depth.margin(sample) >= 0) ?? low.at(-1) ?? ascent.bottom;
  const resting = low.filter(
    ({ tMs, plausible }) => plausible && tMs <= liftOff.tMs && tMs >= liftOff.tMs - LIFT_OFF_MS,
  );
  return { ...ascent, bottom: lowest(liftOff, resting) };
}

/** The try at coming up from a last descent that never made it. */
function lastStruggle(turns: Sample[], samples: Sample[]): Ascent[] {
  const [before, end] = turns.slice(-2);
  if (!before || !end || end.height > before.height) return [];
  const struggle = findTurns(samples.slice(before.index), 0.15 * (before.height - end.height));
  const [bottom, top, after] = struggle.slice(1);
  return bottom && top && after
    ? [{ before, bottom, top, after: lowest(after, struggle.slice(3)) }]
    : [];
}

/** Every way up that is long enough to be a rep. */
export function findAscents(samples: Sample[], rules: LiftRules): Ascent[] {
  const travels = ascentsAlong(findTurns(samples, rules.minTravel))
    .filter(({ bottom }) => bottom.plausible && rules.isBottom(bottom))
    .map((ascent) => endAtLockout(ascent, samples, rules))
    .map((ascent) => Math.min(travelOf(ascent), openingTravel(ascent, rules)));

  const turns = findTurns(samples, Math.max(rules.minTravel, WOBBLE_SHARE * Math.max(...travels)));
  const ascents = joinResumed(ascentsAlong(turns), samples, rules).map((ascent) =>
    endAtLockout(ascent, samples, rules),
  );
  return rules.startsAt === "top"
    ? [...ascents, ...lastStruggle(turns, samples)]
    : ascents.map((ascent) => startAtLiftOff(ascent, samples, rules));
}
