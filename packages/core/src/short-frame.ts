import type { Point3, PoseFrame } from "./body";

function short(value: number): number {
  return Math.round(value * 1e4) / 1e4;
}

function shortPoint({ x, y, z }: Point3): Point3 {
  return { x: short(x), y: short(y), z: short(z) };
}

/** A frame as it is sent. Four decimals are a fifth of a pixel at 1080p, and half of the text. */
export function shortFrame({ tMs, landmarks, world }: PoseFrame): PoseFrame {
  return {
    tMs: Math.round(tMs),
    landmarks: landmarks.map((joint) => ({
      ...shortPoint(joint),
      visibility: short(joint.visibility),
    })),
    world: world?.map(shortPoint),
  };
}
