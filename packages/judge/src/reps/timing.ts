import type { RepTiming } from "@sidejudge/core";

import type { Rep } from "./rep";
import { type Sample, shareOfWay } from "./samples";
import { bothSides } from "../body/measures";
import type { Posture } from "../body/posture";
import type { LiftRules } from "../lifts/rules";

export type TimeSpan = { fromMs: number; toMs: number };

/** The first share of a movement that stands out from the model's jitter. */
const EARLY_SHARE = 0.07;

/** When the path, on its way to half its travel, last passed `share` of it. */
function passedMs(path: Sample[], from: Sample, to: Sample, share: number): number {
  const shares = path.map((sample) => shareOfWay(sample, from, to));
  const half = shares.findIndex((reached) => reached >= 0.5);
  const index = shares.slice(0, half).findLastIndex((reached) => reached <= share);
  const [a, b] = [path[index], path[index + 1]];
  if (!a || !b) return from.tMs;
  // From rest, distance grows with the square of time.
  const root = (sample: Sample): number => Math.sqrt(Math.max(0, shareOfWay(sample, from, to)));
  return a.tMs + ((b.tMs - a.tMs) * (Math.sqrt(share) - root(a))) / (root(b) - root(a));
}

/** A start is too gentle to see, so it is worked back: four times as far takes twice as long. */
function leftMs(path: Sample[], from: Sample, to: Sample): number {
  return 2 * passedMs(path, from, to, EARLY_SHARE) - passedMs(path, from, to, 4 * EARLY_SHARE);
}

/** When the bar was moving, on a path from one extreme to the next. */
export function phaseOf(path: Sample[]): TimeSpan | null {
  const [first, last] = [path[0], path.at(-1)];
  if (!first || !last || first.height === last.height) return null;
  return {
    fromMs: Math.max(first.tMs, leftMs(path, first, last)),
    toMs: Math.min(last.tMs, leftMs(path.slice().reverse(), last, first)),
  };
}

function seconds(span: TimeSpan | null): number | null {
  return span && Math.max(0, Math.round(span.toMs - span.fromMs)) / 1000;
}

export function barHeight(posture: Posture, { bar }: LiftRules): number {
  return -bothSides(posture, [bar], (side) => side[bar].y);
}

export function timeRep(rep: Rep, previous: Rep | undefined, rules: LiftRules): RepTiming {
  const fromTop = rules.startsAt === "top";
  const ascent = phaseOf(rep.rising) ?? { fromMs: rep.bottom.tMs, toMs: rep.top.tMs };
  const descent = phaseOf(rep.falling);
  const landing = fromTop ? descent : phaseOf(previous?.falling ?? []);
  const ascentS = seconds(ascent);
  const travel = (barHeight(rep.top, rules) - barHeight(rep.bottom, rules)) / rep.bottom.stature;
  return {
    startMs: Math.round(fromTop && descent ? descent.fromMs : ascent.fromMs),
    endMs: Math.round(!fromTop && descent ? descent.toMs : ascent.toMs),
    descentS: seconds(descent),
    pauseS: seconds(landing && { fromMs: landing.toMs, toMs: ascent.fromMs }),
    ascentS,
    ascentSpeed: ascentS && travel > 0 ? travel / ascentS : null,
  };
}
