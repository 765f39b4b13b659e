import type { Discipline, PoseFrame, PoseTrack } from "@sidejudge/core";
import { quantile } from "@sidejudge/judge";

import { covariance, maxBy, mean } from "../statistics";
import { bothSides, MOVING_JOINTS } from "../tracking/body";

/** Where the moving joints are: from the picture's centre, in the lifter's body lengths. */
type Place = { tMs: number; x: number; y: number };
type Pair = { seen: Place; sent: Place };

/** A recorder doesn't tell when its first frame was taken, so the clocks can be 700 ms apart. */
const OFFSETS_MS = Array.from({ length: 29 }, (_, step) => 50 * (step - 14));
/** A stabilised video shows a little less than the frames that the phone tracked. */
const MAX_ZOOM = 1.35;
const LONGEST_GAP_MS = 1000;
const MIN_COVERAGE = 0.5;
/** A slow device misses the ends of a rep, so less range is excusable. More is what a forger claims. */
const WEIGHTS = { rhythm: 0.2, lessRange: 0.1, moreRange: 0.6 };
const MAX_MISMATCH = 0.16;

function bodyLength(frames: PoseFrame[], aspect: number): number {
  const extent = (values: number[]): number => Math.max(...values) - Math.min(...values);
  const lengths = frames.map(({ landmarks }) =>
    Math.hypot(extent(landmarks.map(({ x }) => x * aspect)), extent(landmarks.map(({ y }) => y))),
  );
  return quantile(lengths, 0.9);
}

function placesOf(
  frames: PoseFrame[],
  discipline: Discipline,
  aspect: number,
  unit: number,
): Place[] {
  const joints = MOVING_JOINTS[discipline].flatMap(bothSides);
  return frames.map(({ tMs, landmarks }) => ({
    tMs,
    x: ((mean(joints.map((joint) => landmarks[joint]!.x)) - 0.5) * aspect) / unit,
    y: (mean(joints.map((joint) => landmarks[joint]!.y)) - 0.5) / unit,
  }));
}

/** For each place that the server saw, where the device had the lifter then, if it had them. */
function pairUp(seenPlaces: Place[], sentPlaces: Place[], offsetMs: number): Pair[] {
  let next = 0;
  return seenPlaces.flatMap((seen) => {
    const tMs = seen.tMs + offsetMs;
    while ((sentPlaces[next]?.tMs ?? Infinity) <= tMs) next++;
    const [from, to] = [sentPlaces[next - 1], sentPlaces[next]];
    if (!from || !to || to.tMs - from.tMs > LONGEST_GAP_MS) return [];
    const share = (tMs - from.tMs) / (to.tMs - from.tMs);
    const between = (axis: "x" | "y"): number => from[axis] + (to[axis] - from[axis]) * share;
    return { seen, sent: { tMs, x: between("x"), y: between("y") } };
  });
}

/** Adds up how far apart two movements are in place, in rhythm and in range. */
function mismatch(pairs: Pair[]): number {
  const [seenY, sentY] = [pairs.map(({ seen }) => seen.y), pairs.map(({ sent }) => sent.y)];
  const seenRange = Math.sqrt(covariance(seenY, seenY));
  const sentRange = Math.sqrt(covariance(sentY, sentY));
  if (!(seenRange * sentRange > 0)) return Infinity;
  const moreRange = Math.log(sentRange / seenRange);
  const distances = pairs.map(({ seen, sent }) => Math.hypot(seen.x - sent.x, seen.y - sent.y));
  return (
    quantile(distances, 0.5) +
    WEIGHTS.rhythm * (1 - covariance(seenY, sentY) / (seenRange * sentRange)) +
    Math.max(WEIGHTS.moreRange * moreRange, -WEIGHTS.lessRange * moreRange)
  );
}

/** Whether the device saw the set's movement as the server did, and how far ahead its clock is. */
export function matchMovement(
  set: PoseTrack,
  deviceFrames: PoseFrame[],
  discipline: Discipline,
): { matches: boolean; offsetMs: number } {
  const aspect = set.width / set.height;
  const [fromMs, toMs] = [set.frames[0]?.tMs ?? 0, set.frames.at(-1)?.tMs ?? 0];
  const seenLength = bodyLength(set.frames, aspect);
  const sentLength = bodyLength(
    deviceFrames.filter(({ tMs }) => tMs >= fromMs && tMs <= toMs),
    aspect,
  );
  const zoom = Math.max(1 / MAX_ZOOM, Math.min(MAX_ZOOM, sentLength / seenLength));
  const seen = placesOf(set.frames, discipline, aspect, seenLength);
  const sent = placesOf(deviceFrames, discipline, aspect, seenLength * zoom);

  const fits = OFFSETS_MS.flatMap((offsetMs) => {
    const pairs = pairUp(seen, sent, offsetMs);
    return pairs.length < MIN_COVERAGE * seen.length ? [] : { offsetMs, error: mismatch(pairs) };
  });
  const { offsetMs, error } = maxBy(fits, (fit) => -fit.error) ?? { offsetMs: 0, error: Infinity };
  return { matches: error <= MAX_MISMATCH, offsetMs };
}
