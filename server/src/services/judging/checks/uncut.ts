import type { BadgeCondition, PoseFrame } from "@sidejudge/core";
import { type Box, quantile } from "@sidejudge/judge";

import { brightness, detail, difference, distanceFromMix, shapeDifference } from "./miniatures";
import type { Reel } from "../../video";

type Film = {
  timesMs: number[];
  frames: Uint8Array[];
  /** The most time that can have passed between each frame and the one before. */
  gapsMs: number[];
};

/** Bodies and cameras have inertia: no one frame changes more than the tenth of a second beside it. */
const INERTIA_MS = 100;
/** A frame at 24 a second. Longer gaps mean a struggling recorder. */
const STEADY_GAP_MS = 42;
const HELD_DIFFERENCE = 0.02;
/** Over a longer dropout a lifter can start and finish a movement unseen. */
const LONGEST_BRIDGED_MS = 400;
/** A longer dropout can hide a whole rep. */
const LONGEST_DROPOUT_MS = 2000;
const SCENE = { difference: 0.55, surprise: 0.18 };
const JUMP = { difference: 0.25, detailRatio: 1.8, shapeRatio: 2.6 };
/** A stabiliser can jolt the whole picture within one frame, and then the room jumps too. */
const JOLT = { shareInRoom: 0.75, difference: 0.4 };
/** A step in brightness burns out or blacks out detail, so then only a wholly new picture counts. */
const RELIGHT = { levels: 12, difference: 0.85 };
const BLANK_DETAIL = 4;
const DISSOLVE = { reachesMs: [130, 330], distanceFromMix: 0.16 };
/** A camera that wakes up fades in, and one that is put down fades out. */
const SETTLING_MS = 700;

/** The frame that is `offsetMs` from another, or the nearest beyond that which the film has. */
function frameAt({ timesMs }: Film, from: number, offsetMs: number): number {
  const step = Math.sign(offsetMs);
  let index = from;
  while (Math.abs(timesMs[index]! - timesMs[from]!) < Math.abs(offsetMs) && index + step in timesMs)
    index += step;
  return index;
}

/** How much change into a frame the movement on either side of it accounts for. */
function expectedChange(film: Film, index: number, box?: Box, measure = difference): number {
  const { frames, gapsMs } = film;
  const movement = (from: number, offsetMs: number): number =>
    measure(frames[from]!, frames[frameAt(film, from, offsetMs)]!, box);
  const pace = Math.max(movement(index - 1, -INERTIA_MS), movement(index, INERTIA_MS));
  const gapMs = Math.min(LONGEST_BRIDGED_MS, gapsMs[index]!);
  return pace * Math.max(1, gapMs / INERTIA_MS);
}

function isSceneCut(film: Film, index: number): boolean {
  const change = difference(film.frames[index - 1]!, film.frames[index]!);
  return change > SCENE.difference && change > expectedChange(film, index) + SCENE.surprise;
}

function isDissolve(film: Film, index: number): boolean {
  const { timesMs, frames } = film;
  if (Math.min(timesMs[index]!, timesMs.at(-1)! - timesMs[index]!) < SETTLING_MS) return false;
  return DISSOLVE.reachesMs.some((reachMs) => {
    const first = frames[frameAt(film, index, -reachMs)]!;
    const last = frames[frameAt(film, index, reachMs)]!;
    return (
      difference(first, last) > SCENE.difference &&
      distanceFromMix(first, frames[index]!, last) < DISSOLVE.distanceFromMix
    );
  });
}

/** Whether something other than the lifter can account for a change of this size. */
function isExcused(before: Uint8Array, after: Uint8Array, change: number): boolean {
  const jolted = difference(before, after) > JOLT.shareInRoom * change;
  const relit = Math.abs(brightness(after) - brightness(before)) > RELIGHT.levels;
  return (jolted && change < JOLT.difference) || (relit && change < RELIGHT.difference);
}

/** Within one scene only the lifter gives a cut away, by being somewhere else at once. */
function isJumpCut(film: Film, index: number, lifter?: Box): boolean {
  if (film.gapsMs[index]! > LONGEST_BRIDGED_MS) return false;
  const [before, after] = [film.frames[index - 1]!, film.frames[index]!];
  const change = difference(before, after, lifter);
  if (change < JUMP.difference || isExcused(before, after, change)) return false;
  const outruns = (measure: typeof difference, ratio: number): boolean =>
    measure(before, after, lifter) > ratio * expectedChange(film, index, lifter, measure);
  return outruns(difference, JUMP.detailRatio) || outruns(shapeDifference, JUMP.shapeRatio);
}

function bordersOnBlank({ frames }: Film, index: number): boolean {
  return Math.min(detail(frames[index - 1]!), detail(frames[index]!)) < BLANK_DETAIL;
}

function boxAround(set: PoseFrame[]): Box {
  const points = set.flatMap(({ landmarks }) => landmarks);
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  return {
    left: quantile(xs, 0.01),
    top: quantile(ys, 0.01),
    right: quantile(xs, 0.99),
    bottom: quantile(ys, 0.99),
  };
}

/** A recorder that drops frames also stamps them late, so there both ends of a gap are in doubt. */
function clockDoubtMs(timesMs: number[], index: number): number {
  const around = timesMs.slice(Math.max(0, index - 2), index + 2);
  return 2 * Math.max(0, around.at(-1)! - around[0]! - STEADY_GAP_MS * (around.length - 1));
}

/** A busy recorder repeats a frame and then catches up, so repeats count as dropped frames. */
async function withoutHeldFrames(miniatures: Reel<Uint8Array>, lifter?: Box): Promise<Film> {
  const film: Film = { timesMs: [], frames: [], gapsMs: [] };
  for (const [index, tMs] of miniatures.timesMs.entries()) {
    const [kept, frame] = [film.frames.at(-1), await miniatures.read(index)];
    if (kept && difference(kept, frame, lifter) < HELD_DIFFERENCE) continue;
    film.gapsMs.push(tMs - (film.timesMs.at(-1) ?? tMs) + clockDoubtMs(miniatures.timesMs, index));
    film.timesMs.push(tMs);
    film.frames.push(frame);
  }
  return film;
}

async function findCutMs(
  miniatures: Reel<Uint8Array>,
  set: PoseFrame[],
): Promise<number | undefined> {
  const lifter = set.length > 0 ? boxAround(set) : undefined;
  const inSet = (tMs: number): boolean => !!lifter && tMs > set[0]!.tMs && tMs <= set.at(-1)!.tMs;
  const film = await withoutHeldFrames(miniatures, lifter);
  const isHardCut = (tMs: number, index: number): boolean =>
    (isSceneCut(film, index) || (inSet(tMs) && isJumpCut(film, index, lifter))) &&
    !bordersOnBlank(film, index);
  const isEdit = (tMs: number, index: number): boolean =>
    index > 0 &&
    tMs < miniatures.timesMs.at(-1)! &&
    (isHardCut(tMs, index) || isDissolve(film, index));
  const endsDropout = (tMs: number, index: number, timesMs: number[]): boolean =>
    inSet(tMs) && tMs - timesMs[index - 1]! > LONGEST_DROPOUT_MS;
  return film.timesMs.find(isEdit) ?? miniatures.timesMs.find(endsDropout);
}

/** Looks for a change of scene anywhere, and for a jump during the set, whose frames are given. */
export async function uncutCondition(
  miniatures: Reel<Uint8Array>,
  set: PoseFrame[],
): Promise<BadgeCondition> {
  const cutMs = await findCutMs(miniatures, set);
  return cutMs === undefined
    ? { id: "uncut", met: true, detail: "No cut was found in the video." }
    : { id: "uncut", met: false, detail: `The video has a cut at ${(cutMs / 1000).toFixed(1)} s.` };
}
