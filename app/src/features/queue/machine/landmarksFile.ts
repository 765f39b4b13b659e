import { LIMITS, type PoseFrame, shortFrame } from "@sidejudge/core";

/** JSON writes NaN as null, and the server would refuse the whole lift for one such frame. */
function isWhole({ tMs, landmarks, world = [] }: PoseFrame): boolean {
  return (
    Number.isFinite(tMs) &&
    landmarks.every(({ x, y, z, visibility }) => Number.isFinite(x + y + z + visibility)) &&
    world.every(({ x, y, z }) => Number.isFinite(x + y + z))
  );
}

/** The frames worth storing, thinned evenly where the camera outran the server's limit. */
export function storableFrames(frames: PoseFrame[]): PoseFrame[] {
  const stride = Math.ceil(frames.length / LIMITS.poseFrames);
  return frames.filter((frame, index) => index % stride === 0 && isWhole(frame)).map(shortFrame);
}

/** The `landmarks` part of an upload. */
export function encodeLandmarks(frames: PoseFrame[]): string {
  return JSON.stringify(storableFrames(frames));
}
