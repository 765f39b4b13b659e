"worklet";

import type { Point3 } from "@sidejudge/core/body";

export type Point = { x: number; y: number };

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

export function distance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function midpoint(a: Point, b: Point): Point {
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
}

/** The angle at `joint`: 180 for a straight limb, and for one with no length. */
export function angleDeg(from: Point3, joint: Point3, to: Point3): number {
  const a = { x: from.x - joint.x, y: from.y - joint.y, z: from.z - joint.z };
  const b = { x: to.x - joint.x, y: to.y - joint.y, z: to.z - joint.z };
  const lengths = Math.hypot(a.x, a.y, a.z) * Math.hypot(b.x, b.y, b.z);
  const cosine = (a.x * b.x + a.y * b.y + a.z * b.z) / lengths;
  return Number.isFinite(cosine) ? toDegrees(Math.acos(clamp(cosine, -1, 1))) : 180;
}
