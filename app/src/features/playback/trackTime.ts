import type { Landmark, PoseFrame } from "@sidejudge/core";

/** Across a longer gap the lifter was lost, and a skeleton drawn there would be invented. */
const MAX_GAP_MS = 400;
/** A frame still stands for the picture this long before and after its own time. */
const FRAME_REACH_MS = 40;

/** The index of the first frame that is later than the given time. */
function indexAfter(frames: PoseFrame[], tMs: number): number {
  let [low, high] = [0, frames.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((frames[middle]?.tMs ?? Infinity) <= tMs) low = middle + 1;
    else high = middle;
  }
  return low;
}

function between(from: Landmark, to: Landmark, share: number): Landmark {
  return { ...from, x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

/** The pose at any moment. A track has fewer frames than its video, so this blends two. */
export function poseAt(frames: PoseFrame[], tMs: number): PoseFrame | null {
  const index = indexAfter(frames, tMs);
  const [before, after] = [frames[index - 1], frames[index]];
  if (!before || !after || after.tMs - before.tMs > MAX_GAP_MS) {
    return (
      [before, after].find((near) => near && Math.abs(near.tMs - tMs) <= FRAME_REACH_MS) ?? null
    );
  }
  const share = (tMs - before.tMs) / (after.tMs - before.tMs);
  const landmarks = before.landmarks.map((joint, at) =>
    between(joint, after.landmarks[at] ?? joint, share),
  );
  return { tMs, landmarks };
}

export function framesBetween(frames: PoseFrame[], fromMs: number, toMs: number): PoseFrame[] {
  return frames.slice(indexAfter(frames, fromMs - 1), indexAfter(frames, toMs));
}
