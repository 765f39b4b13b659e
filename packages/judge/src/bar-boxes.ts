import type { Discipline, PoseTrack } from "@sidejudge/core";

import { readPostures } from "./body/postures";
import { LIFTS } from "./lifts";

/** Part of the picture, in fractions of its width and height. */
export type Box = { left: number; top: number; right: number; bottom: number };
export type BarBox = Box & { tMs: number };

/** How far the plates reach beyond the joints that carry the bar, in standing heights. */
const PLATES = { across: 0.18, up: 0.13 };

/** Where the bar and its plates are in each readable frame, in the order of time. */
export function barBoxes(track: PoseTrack, discipline: Discipline): BarBox[] {
  const { bar } = LIFTS[discipline];
  const aspect = track.width / track.height;
  return readPostures(track, [bar]).map(({ tMs, left, right, stature }) => {
    const [a, b] = [left[bar], right[bar]];
    return {
      tMs,
      left: (Math.min(a.x, b.x) - PLATES.across * stature) / aspect,
      right: (Math.max(a.x, b.x) + PLATES.across * stature) / aspect,
      top: Math.min(a.y, b.y) - PLATES.up * stature,
      bottom: Math.max(a.y, b.y) + PLATES.up * stature,
    };
  });
}
