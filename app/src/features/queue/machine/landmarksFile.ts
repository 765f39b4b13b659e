import { LIMITS, type PoseFrame, shortFrame } from "@sidejudge/core";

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
