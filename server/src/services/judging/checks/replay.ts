import type { Landmark, PoseFrame } from "@sidejudge/core";
import { bodyRegion, type Size } from "@sidejudge/pose";

import { maxBy, mean, spread } from "../statistics";
import { JOINT_NAMES, midpoint } from "../tracking/body";
import type { PoseReader } from "../tracking/pose-reader";

const NEAR_MS = 200;
const FURTHEST_MS = 600;
const REPLAYS = 6;
const MIN_SHARE_ALIKE = 1 / 3;
/** The model's crop, as a multiple of the distance from the hips to the furthest joint. */
const SIDE_PER_REACH = 2.9;
/** The mean distance between two readings of one frame, in crop sides: about 12 cm. */
const MAX_DISTANCE = 0.052;

function reachOf(landmarks: Landmark[], size: Size): number {
  const hips = midpoint(landmarks, "Hip", size);
  return Math.max(
    ...landmarks.map(({ x, y }) => Math.hypot(x * size.width - hips.x, y * size.height - hips.y)),
  );
}

async function readsAlike(
  reader: PoseReader,
  { tMs, landmarks }: PoseFrame,
  offsetMs: number,
): Promise<boolean> {
  const { size, timesMs } = reader;
  const index = maxBy([...timesMs.keys()], (at) => -Math.abs(timesMs[at]! + offsetMs - tMs))!;
  const side = SIDE_PER_REACH * reachOf(landmarks, size);
  const trunk = bodyRegion(midpoint(landmarks, "Hip", size), midpoint(landmarks, "Shoulder", size));
  const sighting = await reader.sight(index, { ...trunk, side });
  if (!sighting) return false;
  const distances = JOINT_NAMES.map((joint) => {
    const [sent, seen] = [
      midpoint(landmarks, joint, size),
      midpoint(sighting.landmarks, joint, size),
    ];
    return Math.hypot(sent.x - seen.x, sent.y - seen.y);
  });
  return mean(distances) <= MAX_DISTANCE * side;
}

/**
 * Whether the model, aimed where the device looked, reads the video at these moments as the
 * device says it did. That holds too where the device was wrong, or followed a spotter.
 */
export async function replaysAlike(
  reader: PoseReader,
  deviceFrames: PoseFrame[],
  momentsMs: number[],
  offsetMs: number,
): Promise<boolean> {
  const nearby = momentsMs.flatMap((momentMs) => {
    const awayMs = ({ tMs }: PoseFrame): number => Math.abs(tMs - offsetMs - momentMs);
    const withinMs = Math.max(NEAR_MS, Math.min(FURTHEST_MS, ...deviceFrames.map(awayMs)));
    return deviceFrames.filter((frame) => awayMs(frame) <= withinMs);
  });
  const replayed = spread(nearby, REPLAYS);
  let alike = 0;
  for (const frame of replayed) if (await readsAlike(reader, frame, offsetMs)) alike++;
  return alike > 0 && alike >= MIN_SHARE_ALIKE * replayed.length;
}
