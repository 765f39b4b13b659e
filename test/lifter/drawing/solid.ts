import type { Point3 } from "@sidejudge/core/body";

import type { Part } from "../space";
import type { Colour } from "./looks";

/** A cross-section of a solid, in metres on its part's axes. */
export type Ring = readonly [up: number, halfWidth: number, halfDepth: number, ahead: number];

/** Rings stacked along a part's `up` axis, from the lowest. */
export type Solid = {
  part: Part;
  rings: readonly Ring[];
  /** The colour at a point of the surface: x is left, y up and z ahead on the part. */
  paint: (at: Point3) => Colour;
  /** Rounded rectangles in place of ellipses. */
  boxy?: boolean;
  seeThrough?: boolean;
};

function blend(a: Ring, b: Ring, share: number): Ring {
  const mixed = (index: 0 | 1 | 2 | 3): number => a[index] + (b[index] - a[index]) * share;
  return [mixed(0), mixed(1), mixed(2), mixed(3)];
}

/** Cuts the corners of an outline, so that a few rings give a soft shape. */
export function softened(rings: readonly Ring[]): Ring[] {
  return rings.flatMap((ring, index) => {
    const [before, after] = [rings[index - 1], rings[index + 1]];
    return before && after ? [blend(ring, before, 0.27), blend(ring, after, 0.27)] : [ring];
  });
}

export function ellipsoid(halfWidth: number, halfHeight: number, halfDepth: number): Ring[] {
  return Array.from({ length: 9 }, (_, step): Ring => {
    const angle = (Math.PI * step) / 8;
    return [
      -halfHeight * Math.cos(angle),
      halfWidth * Math.sin(angle),
      halfDepth * Math.sin(angle),
      0,
    ];
  });
}

/** The doubled rings keep the edges sharp under smooth shading. */
export function cylinder(
  from: number,
  to: number,
  halfWidth: number,
  halfDepth = halfWidth,
): Ring[] {
  const edge = (up: number): Ring => [up, halfWidth, halfDepth, 0];
  return [[from, 0, 0, 0], edge(from), edge(from), edge(to), edge(to), [to, 0, 0, 0]];
}
