// Lucas and Kanade's optical flow between two miniatures. A shift is in pixels, left and up.
import { type Box, sum } from "@sidejudge/judge";
import type { Point } from "@sidejudge/pose";

import { MINIATURE_SIDE } from "../../video";

/** Sums of products of the grey level's slopes: across (x), downwards (y) and in time (t). */
type Slopes = Record<"xx" | "xy" | "yy" | "xt" | "yt" | "tt", number>;

const TILES_ACROSS = 8;
const TILES = Array.from({ length: TILES_ACROSS ** 2 }, (_, index): Box => {
  const [left, top] = [index % TILES_ACROSS, Math.floor(index / TILES_ACROSS)];
  const share = (tiles: number): number => tiles / TILES_ACROSS;
  return { left: share(left), top: share(top), right: share(left + 1), bottom: share(top + 1) };
});
/** What rounding to whole grey levels leaves unexplained in a tile that only shifted. */
const TILE_NOISE = (MINIATURE_SIDE / TILES_ACROSS) ** 2 / 6;
const REFITS = 4;

function pixelAt(fraction: number): number {
  return Math.max(1, Math.min(MINIATURE_SIDE - 1, Math.round(fraction * MINIATURE_SIDE)));
}

function slopesIn(before: Uint8Array, after: Uint8Array, box: Box): Slopes {
  const [left, right, bottom] = [pixelAt(box.left), pixelAt(box.right), pixelAt(box.bottom)];
  const slope = (at: number, step: number): number =>
    (before[at + step]! + after[at + step]! - before[at - step]! - after[at - step]!) / 4;
  const sums = { xx: 0, xy: 0, yy: 0, xt: 0, yt: 0, tt: 0 };
  for (let row = pixelAt(box.top); row < bottom; row++) {
    for (let at = row * MINIATURE_SIDE + left; at < row * MINIATURE_SIDE + right; at++) {
      const x = slope(at, 1);
      const y = slope(at, MINIATURE_SIDE);
      const t = after[at]! - before[at]!;
      sums.xx += x * x;
      sums.xy += x * y;
      sums.yy += y * y;
      sums.xt += x * t;
      sums.yt += y * t;
      sums.tt += t * t;
    }
  }
  return sums;
}

function unexplained({ xx, xy, yy, xt, yt, tt }: Slopes, { x, y }: Point): number {
  return tt - 2 * (x * xt + y * yt) + x * x * xx + 2 * x * y * xy + y * y * yy;
}

/** The one shift that explains most of the picture. A tile counts less the worse the last fit suits it. */
function roomShift(tiles: Slopes[]): Point {
  let shift = { x: 0, y: 0 };
  for (let fit = 0; fit < REFITS; fit++) {
    const weights = tiles.map((tile) => (unexplained(tile, shift) + TILE_NOISE) ** -2);
    const total = (key: keyof Slopes): number =>
      sum(tiles.map((tile, index) => weights[index]! * tile[key]));
    // The addition holds still a picture that has no edges one way or the other.
    const [xx, yy] = [total("xx") + sum(weights), total("yy") + sum(weights)];
    const [xy, xt, yt] = [total("xy"), total("xt"), total("yt")];
    const determinant = xx * yy - xy * xy;
    shift = { x: (xt * yy - yt * xy) / determinant, y: (yt * xx - xt * xy) / determinant };
  }
  return shift;
}

/**
 * How far the contents of a box rose against the room, times their contrast. In plain pixels the
 * rise would collapse whenever the box takes in more of what stands still, such as the bench.
 */
export function riseIn(before: Uint8Array, after: Uint8Array, box: Box): number {
  const room = roomShift(TILES.map((tile) => slopesIn(before, after, tile)));
  const { xy, yy, yt } = slopesIn(before, after, box);
  return (yt - room.x * xy - room.y * yy) / Math.sqrt(yy + 1);
}
