import type { Box } from "@sidejudge/judge";

import { MINIATURE_SIDE } from "../../video";
import { covariance, mean } from "../statistics";

/** How grey levels vary in each of two pictures, and how they vary in both together. */
type Variation = { first: number; second: number; joint: number };
type Tile = Variation & { firstLevel: number; secondLevel: number };

const WHOLE_PICTURE: Box = { left: 0, top: 0, right: 1, bottom: 1 };
const TILE_SIDE = 8;
const TILES_ACROSS = MINIATURE_SIDE / TILE_SIDE;

function compareTile(first: Uint8Array, second: Uint8Array, column: number, row: number): Tile {
  let [a, b, aa, bb, ab] = [0, 0, 0, 0, 0];
  for (let y = row * TILE_SIDE; y < (row + 1) * TILE_SIDE; y++) {
    const start = y * MINIATURE_SIDE + column * TILE_SIDE;
    for (let at = start; at < start + TILE_SIDE; at++) {
      a += first[at]!;
      b += second[at]!;
      aa += first[at]! * first[at]!;
      bb += second[at]! * second[at]!;
      ab += first[at]! * second[at]!;
    }
  }
  const n = TILE_SIDE * TILE_SIDE;
  return {
    firstLevel: a / n,
    secondLevel: b / n,
    first: (aa - (a * a) / n) / n,
    second: (bb - (b * b) / n) / n,
    joint: (ab - (a * b) / n) / n,
  };
}

/** Each tile is measured from its own mean, so light and shadow count for little. */
function compareTiles(first: Uint8Array, second: Uint8Array, box: Box): Tile[] {
  const tileAt = (fraction: number): number =>
    Math.max(0, Math.min(TILES_ACROSS - 1, Math.floor(fraction * TILES_ACROSS)));
  const tiles: Tile[] = [];
  for (let row = tileAt(box.top); row <= tileAt(box.bottom); row++) {
    for (let column = tileAt(box.left); column <= tileAt(box.right); column++) {
      tiles.push(compareTile(first, second, column, row));
    }
  }
  return tiles;
}

function meanTile(tiles: Tile[]): Variation {
  const of = (key: keyof Variation): number => mean(tiles.map((tile) => tile[key]));
  return { first: of("first"), second: of("second"), joint: of("joint") };
}

function unlikeness({ first, second, joint }: Variation): number {
  // The added 1 makes two blank pictures alike, and unlike any other.
  return Math.sqrt(Math.max(0, 1 - (joint + 1) / Math.sqrt((first + 1) * (second + 1))));
}

/** How much detail a picture has, in grey levels. */
export function detail(miniature: Uint8Array): number {
  return Math.sqrt(meanTile(compareTiles(miniature, miniature, WHOLE_PICTURE)).first);
}

/** The share of their detail in which two pictures differ, in any light: 0 alike, 1 unrelated. */
export function difference(
  first: Uint8Array,
  second: Uint8Array,
  box: Box = WHOLE_PICTURE,
): number {
  return unlikeness(meanTile(compareTiles(first, second, box)));
}

/** The same for large shapes alone. It goes on growing after a move has changed all the detail. */
export function shapeDifference(
  first: Uint8Array,
  second: Uint8Array,
  box: Box = WHOLE_PICTURE,
): number {
  const tiles = compareTiles(first, second, box);
  const [a, b] = [tiles.map((tile) => tile.firstLevel), tiles.map((tile) => tile.secondLevel)];
  return unlikeness({ first: covariance(a, a), second: covariance(b, b), joint: covariance(a, b) });
}

/** How far a picture is from an even mix of two others: 0 in a dissolve, about 0.5 in a movement. */
export function distanceFromMix(first: Uint8Array, middle: Uint8Array, last: Uint8Array): number {
  let offMix = 0;
  let apart = 0;
  for (let at = 0; at < middle.length; at++) {
    offMix += (middle[at]! - (first[at]! + last[at]!) / 2) ** 2;
    apart += (first[at]! - last[at]!) ** 2;
  }
  return Math.sqrt(offMix / apart);
}

export function brightness(miniature: Uint8Array): number {
  return miniature.reduce((total, level) => total + level, 0) / miniature.length;
}
