import type { NewLift, PoseFrame, PoseTrack, UploadPart } from "@sidejudge/core";
import type { Size } from "@sidejudge/pose";

import { liftFileStem } from "@/features/lifts/wording";
import { callApi, sendForm } from "@/services/api";
import { VIDEO_EXTENSION } from "@/services/device/camera/recordingSettings";
import { createLocks } from "@/services/device/locks";
import { saveVideoToPhotos } from "@/services/device/photos";
import { takeFiles } from "@/services/device/takeFiles";
import type { OpenFile } from "@/services/device/takeFiles.types";

import type { QueuePorts } from "../machine/ports";
import { TakeQueue } from "../machine/takeQueue";
import { partPaths } from "../machine/takeRecord";
import type { NewTake, RecordedTake, Take } from "../types";
import { liftServer } from "./liftServer";
import { takeStorage } from "./takeStorage";

async function saveToPhotos(take: Take): Promise<void> {
  const video = await takeFiles.open(take.localVideoPath);
  if (!video) throw new Error("The take has no video.");
  await saveVideoToPhotos({ uri: video.uri, stem: liftFileStem(take.lift) }).finally(video.close);
}

const DEVICE_PORTS: QueuePorts = {
  storage: takeStorage,
  files: takeFiles,
  locks: createLocks(),
  clock: {
    nowMs: () => Date.now(),
    after(delayMs, run) {
      const timer = setTimeout(run, delayMs);
      return () => clearTimeout(timer);
    },
  },
  connect: (signal) => liftServer({ callApi, sendForm }, signal),
  saveToPhotos,
};

const queues = new Map<string, TakeQueue>();

export function takeQueueOf(userId: string): TakeQueue {
  const queue = queues.get(userId) ?? new TakeQueue(DEVICE_PORTS, userId);
  queues.set(userId, queue);
  return queue;
}

export function newTake(lift: NewLift): NewTake {
  return { lift, localVideoPath: `takes/${lift.id}.${VIDEO_EXTENSION}` };
}

/** Moves the video of a take that could not be stored to Photos, or to the browser's downloads. */
export async function rescueVideo({ lift, localVideoPath, videoUri }: RecordedTake): Promise<void> {
  await saveVideoToPhotos({ uri: videoUri, stem: liftFileStem(lift) });
  await takeFiles.remove([localVideoPath]);
}

export function openTakePart(localVideoPath: string, part: UploadPart): Promise<OpenFile | null> {
  return takeFiles.open(partPaths(localVideoPath)[part]);
}

export async function readTakeTrack(localVideoPath: string, size: Size): Promise<PoseTrack | null> {
  const text = await takeFiles.readText(partPaths(localVideoPath).landmarks);
  return text === null ? null : { ...size, frames: JSON.parse(text) as PoseFrame[] };
}

export function readFreeBytes(): Promise<number | null> {
  return takeFiles.freeBytes();
}
