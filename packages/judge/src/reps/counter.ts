"worklet";

import type { Posture } from "../body/posture";
import type { LiftRules } from "../lifts/rules";
import { clamp, median, mostly } from "../numbers";
import { followSwing, startSwing, type Swing } from "./swing";

/** A height, with the frames that it was smoothed over. */
type Moment = { height: number; tMs: number; postures: Posture[] };

/** Counts reps as they happen. It can't look ahead or take one back, so in doubt it doesn't count. */
export type RepCounter = {
  reps: number;
  recent: Posture[];
  swing: Swing<Moment> | null;
  /** The bottom of the ascent under way, until that is counted. */
  bottom: Moment | null;
  longest: number;
  /** Where the bar was when it last moved. */
  moved: Moment | null;
};

const SMOOTHING_MS = 450;
/** Out of position or out of sight for this long, the lifter is no longer in a rep. */
const AWAY_MS = 1500;
const STILL_MS = 1200;
/** The longest pause at the bottom of a squat or a bench press that still belongs to the rep. */
const PAUSE_MS = 10_000;
/** A swing below this share of the longest rep is not another. */
const FULL_SHARE = 0.55;
const HALF_DEPTH = { height: 0.125, deg: 25 };

export function startRepCounter(): RepCounter {
  return { reps: 0, recent: [], swing: null, bottom: null, longest: 0, moved: null };
}

function isAway({ recent }: RepCounter, tMs: number): boolean {
  const last = recent[recent.length - 1];
  return !last || Math.abs(tMs - last.tMs) > AWAY_MS;
}

/** The median of the last three frames. Slow frames are too far apart for that. */
function smoothed(recent: Posture[], latest: Posture, rules: LiftRules): Moment {
  const close = recent.filter(({ tMs }) => latest.tMs - tMs <= SMOOTHING_MS);
  const postures = close.length === 3 ? close : [latest];
  return { height: median(postures.map(rules.height)), tMs: latest.tMs, postures };
}

/** A soft lockout still counts: the verdict is the place to turn it down. */
function isUp({ postures }: Moment, { lockout }: LiftRules): boolean {
  return mostly(postures, (posture) => lockout.margin(posture) > -2 * lockout.doubt);
}

/** Ducking under a racked bar stays far from depth. */
function startsSet({ postures }: Moment, { depth }: LiftRules): boolean {
  return postures.some((posture) => depth.margin(posture) > -HALF_DEPTH[depth.unit]);
}

function isPractice({ postures }: Moment, rules: LiftRules): boolean {
  return rules.isPractice !== undefined && mostly(postures, rules.isPractice);
}

function completes(counter: RepCounter, bottom: Moment, now: Moment, rules: LiftRules): boolean {
  return (
    isUp(now, rules) &&
    now.height - bottom.height >= FULL_SHARE * counter.longest &&
    (counter.reps > 0 || startsSet(bottom, rules)) &&
    mostly(bottom.postures, rules.isBottom) &&
    (rules.holdsBar(bottom.postures, now.postures, counter.recent) || isPractice(bottom, rules))
  );
}

export function countFrame(counter: RepCounter, posture: Posture, rules: LiftRules): void {
  if (!rules.isInPosition(posture)) return;
  if (isAway(counter, posture.tMs)) {
    Object.assign(counter, { recent: [], swing: null, bottom: null, moved: null });
  }
  counter.recent = counter.recent.slice(-2).concat(posture);
  const now = smoothed(counter.recent, posture, rules);
  const swing = counter.swing ?? startSwing(now);
  counter.swing = swing;
  if (!counter.moved || Math.abs(now.height - counter.moved.height) > rules.minTravel / 2) {
    counter.moved = now;
  }

  // Reaching for a racked bar also goes up, but doesn't come down from a lockout first.
  const mayRise =
    rules.startsAt === "bottom" || (swing.direction === "down" && isUp(swing.high, rules));
  const turn = followSwing(swing, now, Math.max(rules.minTravel, 0.4 * counter.longest));
  if (turn) counter.bottom = swing.direction === "up" && mayRise ? turn : null;
  if (counter.bottom && completes(counter, counter.bottom, now, rules)) {
    counter.reps += 1;
    // Capped, so that one misread bottom can't dwarf the reps after it.
    counter.longest = clamp(
      now.height - counter.bottom.height,
      counter.longest,
      3 * rules.minTravel,
    );
    counter.bottom = null;
  }
}

/** Whether the bar is moving, or waits at the bottom of a rep that has yet to come up. */
export function isInRep(counter: RepCounter, tMs: number, rules: LiftRules): boolean {
  const { swing, moved } = counter;
  if (!swing || !moved || swing.direction === "unknown" || isAway(counter, tMs)) return false;
  const isDown =
    rules.startsAt === "top" &&
    swing.direction === "down" &&
    mostly(counter.recent, rules.isBottom);
  return tMs - moved.tMs < (isDown ? PAUSE_MS : STILL_MS);
}
