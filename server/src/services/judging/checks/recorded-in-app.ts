import {
  type BadgeCondition,
  JOINT,
  type PoseFrame,
  type PoseTrack,
  type RepResult,
} from "@sidejudge/core";

import { quantile } from "../statistics";

const MAX_OFFSET_MS = 700;
const TOLERANCE = 0.1;

/** Whether the device's landmarks show the body that the server saw in the video. */
export function recordedInAppCondition(
  deviceFrames: PoseFrame[],
  track: PoseTrack,
  reps: RepResult[],
): BadgeCondition {
  const gaps = track.frames
    .filter(({ tMs }) => reps.some(({ timing }) => tMs >= timing.startMs && tMs <= timing.endMs))
    .map(({ tMs, landmarks }) => {
      const seen = landmarks[JOINT.leftHip]!;
      const sent = deviceFrames
        .filter((frame) => Math.abs(frame.tMs - tMs) <= MAX_OFFSET_MS)
        .map((frame) => frame.landmarks[JOINT.leftHip]!);
      return Math.min(1, ...sent.map(({ x, y }) => Math.hypot(x - seen.x, y - seen.y)));
    });
  const met = deviceFrames.length > 0 && quantile(gaps, 0.75) <= TOLERANCE;
  const detail = met
    ? "The app's live tracking matches the video."
    : "The app's live tracking does not match the video.";
  return { id: "recordedInApp", met, detail };
}
