import type { Point3 } from "@sidejudge/core/body";

// The gym's axes, in metres from the floor between the ankles: x to the lifter's left, y up, z ahead.

/** Three unit directions that go with a part of the body. */
export type Axes = { left: Point3; up: Point3; ahead: Point3 };

export function point(x: number, y: number, z: number): Point3 {
  return { x, y, z };
}

export const ORIGIN = point(0, 0, 0);

export function sin(deg: number): number {
  return Math.sin((deg * Math.PI) / 180);
}

export function cos(deg: number): number {
  return sin(deg + 90);
}

export function asinDeg(ratio: number): number {
  return (Math.asin(ratio) * 180) / Math.PI;
}

export function move(from: Point3, direction: Point3, by: number): Point3 {
  return point(from.x + direction.x * by, from.y + direction.y * by, from.z + direction.z * by);
}

export function minus(a: Point3, b: Point3): Point3 {
  return move(a, b, -1);
}

export function dot(a: Point3, b: Point3): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function cross(a: Point3, b: Point3): Point3 {
  return point(a.y * b.z - a.z * b.y, a.z * b.x - a.x * b.z, a.x * b.y - a.y * b.x);
}

export function gap(a: Point3, b: Point3): number {
  return Math.hypot(a.x - b.x, a.y - b.y, a.z - b.z);
}

export function towards(from: Point3, to: Point3): Point3 {
  return move(ORIGIN, minus(to, from), 1 / gap(from, to));
}

export function between(a: Point3, b: Point3, share: number): Point3 {
  return move(a, minus(b, a), share);
}

/** Axes tipped forward by `pitchDeg`, then turned to the left by `turnDeg`. */
export function axesAt(pitchDeg: number, turnDeg = 0): Axes {
  const level = point(sin(turnDeg), 0, cos(turnDeg));
  return {
    left: point(cos(turnDeg), 0, -sin(turnDeg)),
    up: move(point(0, cos(pitchDeg), 0), level, sin(pitchDeg)),
    ahead: move(point(0, -sin(pitchDeg), 0), level, cos(pitchDeg)),
  };
}

/** A rigid part: where it is and how it is turned. */
export type Part = Axes & { origin: Point3 };

export function on(part: Part, left: number, up: number, ahead: number): Point3 {
  return move(move(move(part.origin, part.left, left), part.up, up), part.ahead, ahead);
}

/** A part whose `up` runs from one point to another, with its `left` as near `leftward` as can be. */
export function partAlong(from: Point3, to: Point3, leftward: Point3): Part {
  const up = towards(from, to);
  const ahead = towards(ORIGIN, cross(leftward, up));
  return { origin: from, left: cross(up, ahead), up, ahead };
}

/** Where a rising function reaches zero, or the nearer end of the range if it never does. */
export function solveRising(rising: (x: number) => number, low: number, high: number): number {
  const middle = (low + high) / 2;
  if (high - low < 1e-6) return middle;
  return rising(middle) < 0 ? solveRising(rising, middle, high) : solveRising(rising, low, middle);
}
