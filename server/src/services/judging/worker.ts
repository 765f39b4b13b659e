import { readFile } from "node:fs/promises";
import type { MessagePort } from "node:worker_threads";

import type { PoseFrame, Verdict } from "@sidejudge/core";
import { barBoxes, judgeLift, withConditions } from "@sidejudge/judge";
import type { AsyncModel, PoseModels, Size } from "@sidejudge/pose";

import { BadMediaError, openMiniatures, openPictures } from "../video";
import { parseDeviceFrames } from "./checks/device-frames";
import { recordedInAppCondition } from "./checks/recorded-in-app";
import { uncutCondition } from "./checks/uncut";
import { loadPoseModels } from "./pose-runtime";
import { traceBar } from "./tracking/bar-trace";
import { turnedBack, turnsToUpright } from "./tracking/orientation";
import { createPoseReader, type PoseReader } from "./tracking/pose-reader";
import { trackLifter } from "./tracking/track-lifter";
import type { Judgement, JudgeRequest } from "./types";

export type JudgingTask = Pick<JudgeRequest, "discipline" | "claimedReps" | "landmarksPath"> & {
  /** Where the video is unpacked. */
  folder: string;
  size: Size;
  progress: MessagePort;
};

type JudgingResult = Pick<Judgement, "verdict" | "track" | "barTrace">;

/** An error loses its class between threads, so a `BadMediaError` travels as its message. */
export type JudgingReply = JudgingResult | { refusal: string };

let models: PoseModels<AsyncModel> | undefined;

async function openReader(folder: string, quarterTurns = 0): Promise<PoseReader> {
  models ??= await loadPoseModels();
  return createPoseReader(await openPictures(folder, quarterTurns), models);
}

async function judgeTurned(
  task: JudgingTask,
  deviceFrames: PoseFrame[],
  quarterTurns: number,
): Promise<JudgingResult> {
  const { discipline, claimedReps } = task;
  const track = await trackLifter(await openReader(task.folder, quarterTurns), {
    discipline,
    deviceFrames,
    onProgress: (share) => task.progress.postMessage(share),
  });
  const miniatures = await openMiniatures(task.folder, quarterTurns);
  const barTrace = await traceBar(miniatures, barBoxes(track, discipline));
  return {
    verdict: judgeLift(track, { discipline, claimedReps, barTrace }),
    track: { ...task.size, frames: turnedBack(track.frames, quarterTurns) },
    barTrace,
  };
}

async function judgeFootage(task: JudgingTask, deviceFrames: PoseFrame[]): Promise<JudgingResult> {
  const quarterTurns = await turnsToUpright(await openReader(task.folder), task.discipline);
  const turned = quarterTurns === 0 ? null : await judgeTurned(task, [], quarterTurns);
  return turned && turned.verdict.reps.length > 0 ? turned : judgeTurned(task, deviceFrames, 0);
}

function duringSet(frames: PoseFrame[], { reps }: Verdict): PoseFrame[] {
  const [first, last] = [reps[0], reps.at(-1)];
  if (!first || !last) return [];
  return frames.filter(({ tMs }) => tMs >= first.timing.startMs && tMs <= last.timing.endMs);
}

async function judgeTake(task: JudgingTask): Promise<JudgingResult> {
  const { discipline, landmarksPath, folder } = task;
  const deviceFrames = landmarksPath
    ? parseDeviceFrames(await readFile(landmarksPath, "utf8"))
    : [];
  const { verdict, track, barTrace } = await judgeFootage(task, deviceFrames);

  const set = { ...track, frames: duringSet(track.frames, verdict) };
  const conditions = [await uncutCondition(await openMiniatures(folder), set.frames)];
  if (landmarksPath !== undefined) {
    const reader = await openReader(folder);
    const recording = { discipline, set, reps: verdict.reps, deviceFrames, reader };
    conditions.push(await recordedInAppCondition(recording));
  }
  return { verdict: withConditions(verdict, conditions), track, barTrace };
}

export default function runTask(task: JudgingTask): Promise<JudgingReply> {
  return judgeTake(task).catch((error: unknown) => {
    if (error instanceof BadMediaError) return { refusal: error.message };
    throw error;
  });
}
