import { type BarBox, type Box, quantile, type Trace } from "@sidejudge/judge";

import { MINIATURE_SIDE, type Reel } from "../../video";

/** How far a part of the picture rose, in pixels, and how strong the level edges are that show it. */
type Rise = { pixels: number; edges: number };

const TILES_ACROSS = 6;
const TILES = Array.from({ length: TILES_ACROSS ** 2 }, (_, index): Box => {
  const [left, top] = [index % TILES_ACROSS, Math.floor(index / TILES_ACROSS)];
  const share = (tiles: number): number => tiles / TILES_ACROSS;
  return { left: share(left), top: share(top), right: share(left + 1), bottom: share(top + 1) };
});
/** The mean squared slope of grey levels on a blank wall, where any rise is noise. */
const BLANK_EDGES = 4;

function pixelAt(fraction: number): number {
  return Math.max(1, Math.min(MINIATURE_SIDE - 1, Math.round(fraction * MINIATURE_SIDE)));
}

/** Lucas and Kanade's optical flow, for up and down alone. What stands still in the box lessens it. */
function riseIn(before: Uint8Array, after: Uint8Array, box: Box): Rise {
  const [left, right, bottom] = [pixelAt(box.left), pixelAt(box.right), pixelAt(box.bottom)];
  let [change, edges, count] = [0, 0, 0];
  for (let y = pixelAt(box.top); y < bottom; y++) {
    for (let at = y * MINIATURE_SIDE + left; at < y * MINIATURE_SIDE + right; at++, count++) {
      const up = at - MINIATURE_SIDE;
      const down = at + MINIATURE_SIDE;
      const slope = (before[down]! + after[down]! - before[up]! - after[up]!) / 4;
      change += slope * (after[at]! - before[at]!);
      edges += slope * slope;
    }
  }
  return { pixels: change / (edges || 1), edges: edges / (count || 1) };
}

/** Most of the picture is the room, so what most of it does is the camera's doing. */
function cameraShake(before: Uint8Array, after: Uint8Array): number {
  const tiles = TILES.map((tile) => riseIn(before, after, tile));
  const rises = tiles.filter(({ edges }) => edges > BLANK_EDGES).map(({ pixels }) => pixels);
  return quantile(rises, 0.5);
}

/**
 * The bar's height in every frame, from how the picture moves around it. It is not to scale, but it
 * shows when the bar starts and stops far better than landmarks, which jitter and lose the hands.
 */
export async function traceBar(miniatures: Reel<Uint8Array>, boxes: BarBox[]): Promise<Trace> {
  const trace: Trace = [];
  let [nearest, height] = [0, 0];
  let before: Uint8Array | undefined;
  for (const [index, tMs] of miniatures.timesMs.entries()) {
    const offMs = (at: number): number => Math.abs((boxes[at]?.tMs ?? Infinity) - tMs);
    while (offMs(nearest + 1) < offMs(nearest)) nearest++;
    const box = boxes[nearest];
    if (!box) break;
    const after = await miniatures.read(index);
    if (before) height += riseIn(before, after, box).pixels - cameraShake(before, after);
    trace.push({ tMs, height });
    before = after;
  }
  return trace;
}
