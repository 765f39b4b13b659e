// A canvas has no depth buffer, and no order of drawing puts a bar behind the neck and before the
// shoulders from every side. So solids are shaded here, then laid over the canvas's room.

import type { Point3 } from "@sidejudge/core/body";

import type { Lens } from "../lens";
import { cos, cross, dot, minus, on, ORIGIN, point, sin, towards } from "../space";
import type { Solid } from "./solid";

/** Four samples for each pixel of the picture, which smooths the edges. */
type Layer = { width: number; height: number; rgba: Uint8ClampedArray; depthsM: Float32Array };

type Vertex = { x: number; y: number; depthM: number; light: number; local: Point3 };

/** On the picture's axes: from above, a little left of the camera. */
const KEY_LIGHT = towards(ORIGIN, point(-0.5, -0.65, -0.6));

function outlineOf({ rings, boxy }: Solid): [number, number][] {
  const sides = rings.some(([, halfWidth]) => halfWidth > 0.12) ? 40 : 16;
  const shaped = (value: number): number => Math.sign(value) * Math.abs(value) ** (boxy ? 0.25 : 1);
  return Array.from({ length: sides }, (_, side) => [
    shaped(sin((360 * side) / sides)),
    shaped(cos((360 * side) / sides)),
  ]);
}

function lightOn(normal: Point3): number {
  const size = Math.sqrt(dot(normal, normal)) || 1;
  return 0.42 + (0.5 * Math.max(0, dot(normal, KEY_LIGHT)) + 0.2 * Math.abs(normal.z)) / size;
}

function meshOf(solid: Solid, lens: Lens): Vertex[][] {
  const outline = outlineOf(solid);
  const grid = solid.rings.map(([up, halfWidth, halfDepth, ahead]) =>
    outline.map(([x, z]) => {
      // A ring of no size would have no normal.
      const local = point(x * (halfWidth + 1e-5), up, ahead + z * (halfDepth + 1e-5));
      const placed = on(solid.part, local.x, local.y, local.z);
      return { local, seen: lens.seen(placed), spot: lens.project(placed) };
    }),
  );
  return grid.map((ring, row) =>
    ring.map(({ local, spot }, side) => {
      const around = minus(ring[(side + 1) % ring.length]!.seen, ring.at(side - 1)!.seen);
      const along = minus((grid[row + 1] ?? ring)[side]!.seen, (grid[row - 1] ?? ring)[side]!.seen);
      return {
        x: spot.x,
        y: spot.y,
        depthM: spot.depthM,
        light: lightOn(cross(around, along)),
        local,
      };
    }),
  );
}

function fillTriangle(layer: Layer, solid: Solid, a: Vertex, b: Vertex, c: Vertex): void {
  const area = (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
  if (area >= 0) return;
  const { width, height, rgba, depthsM } = layer;
  const left = Math.max(0, Math.ceil(Math.min(a.x, b.x, c.x)));
  const right = Math.min(width - 1, Math.max(a.x, b.x, c.x));
  const bottom = Math.min(height - 1, Math.max(a.y, b.y, c.y));
  for (let y = Math.max(0, Math.ceil(Math.min(a.y, b.y, c.y))); y <= bottom; y++) {
    for (let x = left; x <= right; x++) {
      // One sample in four, which becomes a tint when the layer is scaled down.
      if (solid.seeThrough && (x | y) & 1) continue;
      const v = ((x - a.x) * (c.y - a.y) - (y - a.y) * (c.x - a.x)) / area;
      const w = ((b.x - a.x) * (y - a.y) - (b.y - a.y) * (x - a.x)) / area;
      const u = 1 - v - w;
      const pixel = y * width + x;
      const depthM = u * a.depthM + v * b.depthM + w * c.depthM;
      if (u < 0 || v < 0 || w < 0 || depthM >= depthsM[pixel]!) continue;
      const light = u * a.light + v * b.light + w * c.light;
      const colour = solid.paint({
        x: u * a.local.x + v * b.local.x + w * c.local.x,
        y: u * a.local.y + v * b.local.y + w * c.local.y,
        z: u * a.local.z + v * b.local.z + w * c.local.z,
      });
      depthsM[pixel] = depthM;
      rgba[4 * pixel] = (colour >> 16) * light;
      rgba[4 * pixel + 1] = ((colour >> 8) & 255) * light;
      rgba[4 * pixel + 2] = (colour & 255) * light;
      rgba[4 * pixel + 3] = 255;
    }
  }
}

/** Replaces what the layer holds with the solids, on a transparent ground. */
export function shadeSolids(layer: Layer, solids: Solid[], lens: Lens): void {
  layer.rgba.fill(0);
  layer.depthsM.fill(Infinity);
  for (const solid of solids) {
    const mesh = meshOf(solid, lens);
    mesh.slice(1).forEach((upper, row) => {
      mesh[row]!.forEach((corner, side, lower) => {
        const next = (side + 1) % lower.length;
        fillTriangle(layer, solid, corner, lower[next]!, upper[next]!);
        fillTriangle(layer, solid, corner, upper[next]!, upper[side]!);
      });
    });
  }
}

export function createLayer(pictureWidth: number, pictureHeight: number): Layer {
  const [width, height] = [2 * pictureWidth, 2 * pictureHeight];
  return {
    width,
    height,
    rgba: new Uint8ClampedArray(4 * width * height),
    depthsM: new Float32Array(width * height),
  };
}

/** A copy of the picture's RGBA pixels with the layer on top. */
export function layOver({ width, height, rgba }: Layer, picture: Uint8ClampedArray): Uint8Array {
  const result = new Uint8Array(picture);
  const row = 4 * width;
  const mean = (at: number): number =>
    (rgba[at]! + rgba[at + 4]! + rgba[at + row]! + rgba[at + row + 4]!) / 4;
  for (let y = 0, to = 0; y < height; y += 2) {
    for (let x = 0; x < width; x += 2, to += 4) {
      const from = y * row + 4 * x;
      const uncovered = 1 - mean(from + 3) / 255;
      if (uncovered === 1) continue;
      for (let channel = 0; channel < 3; channel++) {
        result[to + channel] = mean(from + channel) + uncovered * picture[to + channel]!;
      }
    }
  }
  return result;
}
