import type { Discipline } from "@sidejudge/core";
import type { Region, Sighting, Size } from "@sidejudge/pose";

import { jointDistance, WORKING_JOINTS } from "./body";
import type { PoseReader } from "./pose-reader";
import type { Find } from "./survey";
import {
  extendTrail,
  isConvincing,
  isInReach,
  nextAims,
  startTrail,
  type Trail,
  worth,
} from "./trail";

/** The next frame is chosen so that the fastest joint moves this far, in region sides: about 9 cm. */
const STRIDE = 0.04;
const OVERSTRIDE = 2.5 * STRIDE;
/** A still lifter gets the longest gap, which is far shorter than any rep. */
const GAP_MS = { usual: 160, longest: 340, lost: 600 };
const FRAME_SLACK_MS = 30;

/** How far the fastest joint moved. Of a pair the calmer counts, as the hidden one jitters. */
function travel({ last, discipline }: Trail, sighting: Sighting, size: Size): number {
  const pairs = WORKING_JOINTS[discipline].map((pair) =>
    Math.min(...pair.map((joint) => jointDistance(last.sighting, sighting, joint, size))),
  );
  return Math.max(...pairs);
}

async function* aims(reader: PoseReader, index: number, trail: Trail): AsyncGenerator<Region> {
  yield* nextAims(trail, reader.timesMs[index]!);
  if (trail.missed === 0) return;
  const detections = await reader.detect(index, trail.missed % 4);
  yield* detections.map(({ region }) => region).filter((region) => isInReach(trail, region));
}

async function look(reader: PoseReader, index: number, trail: Trail): Promise<Sighting | null> {
  let best: Sighting | null = null;
  for await (const aim of aims(reader, index, trail)) {
    const sighting = await reader.sight(index, aim);
    if (worth(trail, sighting) > worth(trail, best)) best = sighting;
    if (isConvincing(trail, best)) break;
  }
  return best;
}

/** The furthest frame within the gap, and at least the next one. */
function frameAfter(timesMs: number[], from: number, direction: number, gapMs: number): number {
  let index = from + direction;
  while (Math.abs((timesMs[index + direction] ?? Infinity) - timesMs[from]!) <= gapMs)
    index += direction;
  return index;
}

async function* walk(
  reader: PoseReader,
  start: Find,
  direction: number,
  discipline: Discipline,
): AsyncGenerator<Find> {
  const { timesMs, size } = reader;
  let trail = startTrail(discipline, { tMs: timesMs[start.index]!, sighting: start.sighting });
  let gapMs = GAP_MS.usual;
  for (let at = start.index; timesMs[at + direction] !== undefined;) {
    const index = frameAfter(timesMs, at, direction, gapMs);
    const stepMs = Math.abs(timesMs[index]! - timesMs[at]!);
    const sighting = await look(reader, index, trail);
    const moved = sighting ? travel(trail, sighting, size) : Infinity;
    if (moved > OVERSTRIDE && trail.missed === 0 && Math.min(stepMs, gapMs) > 1.4 * GAP_MS.usual) {
      // The lifter set off somewhere in the frames that were skipped: go over them again.
      gapMs = GAP_MS.usual;
      continue;
    }
    if (sighting) yield { index, sighting };
    at = index;
    trail = extendTrail(trail, timesMs[index]!, sighting);
    gapMs = sighting
      ? Math.min(GAP_MS.longest, stepMs * Math.min(2, STRIDE / moved) + FRAME_SLACK_MS)
      : Math.min(GAP_MS.lost, trail.missed * GAP_MS.usual);
  }
}

/**
 * Follows one person both ways from where they showed best, skipping frames while they are still.
 * Frames in which they can't be told from someone else give nothing.
 */
export async function* follow(
  reader: PoseReader,
  start: Find,
  discipline: Discipline,
): AsyncGenerator<Find> {
  yield start;
  yield* walk(reader, start, -1, discipline);
  yield* walk(reader, start, 1, discipline);
}
