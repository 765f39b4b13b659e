import { clamp } from "../numbers";
import { type Sample, shareOfWay } from "./samples";

export type TimeSpan = { fromMs: number; toMs: number };
/** A height in the order of time, on any scale. */
export type Trace = { tMs: number; height: number }[];

/** The first share of a movement that stands out from the model's jitter. */
const EARLY_SHARE = 0.12;
const LATER_SHARE = 0.45;
const MIN_LOOK_BACK_MS = 1200;

/** How far along its travel a movement is at one moment. */
type Progress = { tMs: number; share: number };

/** The share of its time that a smooth movement, from rest to rest, takes for a share of its travel. */
function timeShare(share: number): number {
  return Math.acos(1 - 2 * clamp(share, 0, 1)) / Math.PI;
}

/** When the movement, on its way to half its travel, last passed `share` of it. */
function passedMs(path: Progress[], share: number): number {
  const half = path.findIndex((step) => step.share > 0.5);
  const index = path.slice(0, half).findLastIndex((step) => step.share <= share);
  const [a, b] = [path[index], path[index + 1]];
  if (!a || !b) return path[0]?.tMs ?? 0;

  return (
    a.tMs +
    ((b.tMs - a.tMs) * (timeShare(share) - timeShare(a.share))) /
      (timeShare(b.share) - timeShare(a.share))
  );
}

/** Counts from where the bar rested just before, since a walk-out may have been higher. */
function fromLastRest(path: Progress[]): Progress[] {
  const underWayMs = passedMs(path, 0.3);
  const lookBackMs = Math.max(MIN_LOOK_BACK_MS, 3 * Math.abs(passedMs(path, 0.5) - underWayMs));
  const recent = path.filter(({ tMs }) => Math.abs(tMs - underWayMs) <= lookBackMs);
  const rest = clamp(Math.min(...recent.map(({ share }) => share)), 0, 0.3);
  return path.map(({ tMs, share }) => ({ tMs, share: (share - rest) / (1 - rest) }));
}

/** A start is too gentle to see, so it is worked back from two later moments. */
function leftMs(samples: Sample[], from: Sample, to: Sample): number {
  const path = fromLastRest(
    samples.map((sample) => ({ tMs: sample.tMs, share: shareOfWay(sample, from, to) })),
  );
  const [earlyMs, laterMs] = [passedMs(path, EARLY_SHARE), passedMs(path, LATER_SHARE)];
  const paceMs = (laterMs - earlyMs) / (timeShare(LATER_SHARE) - timeShare(EARLY_SHARE));
  return earlyMs - paceMs * timeShare(EARLY_SHARE);
}

/** Roughly when the bar was moving, on a path from one extreme to the next. */
export function phaseOf(path: Sample[]): TimeSpan | null {
  const [first, last] = [path[0], path.at(-1)];
  if (!first || !last || first.height === last.height) return null;
  return {
    fromMs: Math.max(first.tMs, leftMs(path, first, last)),
    toMs: Math.min(last.tMs, leftMs(path.slice().reverse(), last, first)),
  };
}
