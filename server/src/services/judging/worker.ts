import type { MessagePort } from "node:worker_threads";

import { judgeLift, withConditions } from "@sidejudge/judge";
import type { AsyncModel, PoseModels, Size } from "@sidejudge/pose";

import { openUnpackedVideo } from "../video";
import { readDeviceFrames } from "./checks/device-frames";
import { recordedInAppCondition } from "./checks/recorded-in-app";
import { loadPoseModels } from "./pose-runtime";
import { createPoseReader } from "./tracking/pose-reader";
import { trackLifter } from "./tracking/track-lifter";
import type { Judgement, JudgeRequest } from "./types";

export type JudgingTask = Pick<JudgeRequest, "discipline" | "claimedReps" | "landmarksPath"> & {
  /** Where the video is unpacked. */
  folder: string;
  size: Size;
  progress: MessagePort;
};

export type JudgingResult = Pick<Judgement, "verdict" | "track">;

let models: PoseModels<AsyncModel> | undefined;

export default async function judgeUnpackedVideo(task: JudgingTask): Promise<JudgingResult> {
  const { discipline, claimedReps, landmarksPath } = task;
  const deviceFrames = landmarksPath ? await readDeviceFrames(landmarksPath) : [];
  const { pictures } = await openUnpackedVideo(task.folder);
  models ??= await loadPoseModels("full");

  const { frames } = await trackLifter(await createPoseReader(pictures, models), {
    discipline,
    deviceFrames,
    onProgress: (share) => task.progress.postMessage(share),
  });
  const track = { ...task.size, frames };
  const verdict = judgeLift(track, { discipline, claimedReps });

  const conditions = [];
  if (landmarksPath !== undefined) {
    conditions.push(recordedInAppCondition(deviceFrames, track, verdict.reps));
  }
  return { verdict: withConditions(verdict, conditions), track };
}
