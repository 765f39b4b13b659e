import type { BadgeCondition, Discipline, PoseFrame, PoseTrack, RepResult } from "@sidejudge/core";

import type { PoseReader } from "../tracking/pose-reader";
import { matchMovement } from "./movement-match";
import { replaysAlike } from "./replay";

type Recording = {
  discipline: Discipline;
  /** The server's track, from the first rep to the last. */
  set: PoseTrack;
  reps: RepResult[];
  deviceFrames: PoseFrame[];
  /** Reads the video with the device's lighter model. Most takes never need it. */
  openDeviceReader: () => Promise<PoseReader>;
};

function condition(met: boolean, detail: string): BadgeCondition {
  return { id: "recordedInApp", met, detail };
}

async function belongsToVideo(recording: Recording): Promise<boolean> {
  const { discipline, set, reps, deviceFrames } = recording;
  const movement = matchMovement(set, deviceFrames, discipline);
  if (movement.matches) return true;

  const reader = await recording.openDeviceReader();
  for (const offsetMs of new Set([movement.offsetMs, 0])) {
    const holdsAt = (call: "depth" | "lockout"): Promise<boolean> => {
      const momentsMs = reps.map(({ evidence }) => evidence[call].tMs);
      return replaysAlike(reader, deviceFrames, momentsMs, offsetMs);
    };
    if ((await holdsAt("depth")) && (await holdsAt("lockout"))) return true;
  }
  return false;
}

/** Whether the landmarks that the device sent were tracked from this video. */
export async function recordedInAppCondition(recording: Recording): Promise<BadgeCondition> {
  if (recording.deviceFrames.length === 0) {
    return condition(false, "This take came without the app's live tracking.");
  }
  if (recording.reps.length === 0) {
    return condition(false, "There was no rep to check the app's live tracking against.");
  }
  return (await belongsToVideo(recording))
    ? condition(true, "The app's live tracking matches the video.")
    : condition(false, "The app's live tracking does not match the video.");
}
