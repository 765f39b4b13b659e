import { LIMITS, type Point3, type PoseFrame } from "@sidejudge/core";

/** Four decimals are a fifth of a pixel at 1080p, and less than half of the text. */
function short(value: number): number {
  return Math.round(value * 1e4) / 1e4;
}

function shortPoint({ x, y, z }: Point3): Point3 {
  return { x: short(x), y: short(y), z: short(z) };
}

function shortFrame({ tMs, landmarks, world }: PoseFrame): PoseFrame {
  return {
    tMs: Math.round(tMs),
    landmarks: landmarks.map((joint) => ({
      ...shortPoint(joint),
      visibility: short(joint.visibility),
    })),
    world: world?.map(shortPoint),
  };
}

/** JSON writes NaN as null, and the server would refuse the whole lift for one such frame. */
function isWhole({ tMs, landmarks, world = [] }: PoseFrame): boolean {
  return (
    Number.isFinite(tMs) &&
    landmarks.every(({ x, y, z, visibility }) => Number.isFinite(x + y + z + visibility)) &&
    world.every(({ x, y, z }) => Number.isFinite(x + y + z))
  );
}

/** The `landmarks` part of an upload, thinned evenly where the camera outran the server's limit. */
export function encodeLandmarks(frames: PoseFrame[]): string {
  const stride = Math.ceil(frames.length / LIMITS.poseFrames);
  const kept = frames.filter((frame, index) => index % stride === 0 && isWhole(frame));
  return JSON.stringify(kept.map(shortFrame));
}
