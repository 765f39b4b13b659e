import { LIMITS, type PoseTrack } from "@sidejudge/core";

import type { TrackedFrame } from "@/services/device/camera/types";

/** The frames of a take with their times counted from its start, or null if none was tracked. */
export function takeTrack(tracked: TrackedFrame[], startedAtMs: number): PoseTrack | null {
  const size = tracked[0]?.size;
  // The video keeps the shape it began with, even if the phone falls on its side.
  const seen = tracked.flatMap(({ pose, arrivedAtMs, size: { width } }) =>
    pose && width === size?.width ? [{ pose, arrivedAtMs }] : [],
  );
  // The frame that was delivered fastest says best how the camera's clock relates to ours.
  const shiftMs = Math.min(...seen.map(({ pose, arrivedAtMs }) => arrivedAtMs - pose.tMs));
  const frames = seen
    .map(({ pose }) => ({ ...pose, tMs: Math.round(pose.tMs + shiftMs - startedAtMs) }))
    .filter(({ tMs }) => tMs >= 0)
    .slice(0, LIMITS.poseFrames);
  return size ? { ...size, frames } : null;
}
