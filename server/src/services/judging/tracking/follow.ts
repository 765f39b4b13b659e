import type { Discipline } from "@sidejudge/core";
import type { Region, Sighting, Size } from "@sidejudge/pose";

import { bothSides, CLARITY, jointDistance, MOVING_JOINTS } from "./body";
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

/** The next frame is chosen so that the fastest joint moves this far, in region sides: about 7 cm. */
const STRIDE = 0.03;
const OVERSTRIDE = 2.5 * STRIDE;
/** A still lifter gets the longest gap, which is far shorter than any rep. */
const GAP_MS = { usual: 160, longest: 340, lost: 600 };
const FRAME_SLACK_MS = 30;
const SEARCH_MS = 500;

/** How far the fastest joint moved. Of a pair the calmer counts, as the hidden one jitters. */
function travel({ last, discipline }: Trail, sighting: Sighting, size: Size): number {
  const pairs = MOVING_JOINTS[discipline]
    .map(bothSides)
    .map((pair) =>
      Math.min(...pair.map((joint) => jointDistance(last.sighting, sighting, joint, size))),
    );
  return Math.max(...pairs);
}

/** Whether this step enters another period in which the detector may be asked. */
function maySearch({ last, missed }: Trail, tMs: number): boolean {
  return missed > 0 || Math.floor(tMs / SEARCH_MS) !== Math.floor(last.tMs / SEARCH_MS);
}

async function look(reader: PoseReader, index: number, trail: Trail): Promise<Sighting | null> {
  const tMs = reader.timesMs[index]!;
  let best: Sighting | null = null;
  async function tryAim(aim: Region): Promise<void> {
    const sighting = await reader.sight(index, aim);
    if (worth(trail, sighting) > worth(trail, best)) best = sighting;
  }

  for (const aim of nextAims(trail, tMs)) if (!isConvincing(trail, best)) await tryAim(aim);
  // Each crop comes from the reading before, so a wrong one can last. The detector starts afresh.
  if (worth(trail, best) < CLARITY.doubtful && maySearch(trail, tMs)) {
    const detections = await reader.detect(index, index % 4);
    const near = detections.find(({ region }) => isInReach(trail, region));
    if (near) await tryAim(near.region);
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
