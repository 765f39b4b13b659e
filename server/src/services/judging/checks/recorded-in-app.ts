import type { BadgeCondition, Discipline, PoseFrame, PoseTrack, RepResult } from "@sidejudge/core";

import { matchMovement } from "./movement-match";
import { replaysAlike } from "./replay";
import type { PoseReader } from "../tracking/pose-reader";

type Recording = {
  discipline: Discipline;
  /** The server's track, from the first rep to the last. */
  set: PoseTrack;
  reps: RepResult[];
  deviceFrames: PoseFrame[];
  reader: PoseReader;
};

function condition(met: boolean, detail: string): BadgeCondition {
  return { id: "recordedInApp", met, detail };
}

async function belongsToVideo(recording: Recording): Promise<boolean> {
  const { discipline, set, reps, deviceFrames, reader } = recording;
  const movement = matchMovement(set, deviceFrames, discipline);
  if (movement.matches) return true;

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
