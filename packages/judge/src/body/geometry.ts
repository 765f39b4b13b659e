"worklet";

import type { Point3 } from "@sidejudge/core/body";

import { clamp } from "../numbers";

export type Point = { x: number; y: number };

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** The distance in the picture's plane. */
export function distance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function distanceInSpace(a: Point3, b: Point3): number {
  return Math.hypot(a.x - b.x, a.y - b.y, a.z - b.z);
}

export function midpoint(a: Point, b: Point): Point {
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
}

/** How far a line leans in the picture: 0 straight up, 90 level, 180 straight down. */
export function leanDeg(from: Point, to: Point): number {
  return toDegrees(Math.atan2(Math.abs(to.x - from.x), from.y - to.y));
}

/** The angle at `joint`: 180 for a straight limb, and for one with no length. */
export function angleDeg(from: Point3, joint: Point3, to: Point3): number {
  const dot =
    (from.x - joint.x) * (to.x - joint.x) +
    (from.y - joint.y) * (to.y - joint.y) +
    (from.z - joint.z) * (to.z - joint.z);
  const cosine = dot / (distanceInSpace(from, joint) * distanceInSpace(to, joint));
  return Number.isFinite(cosine) ? toDegrees(Math.acos(clamp(cosine, -1, 1))) : 180;
}
