import { type Remote, transfer, wrap } from "comlink";

import { locateModels } from "./modelAssets";
import type { PoseWorker } from "./poseWorker.types";
import type { CameraFeedProps } from "./types";

const RUNTIME_PATH = `${process.env.EXPO_BASE_URL}/litert/`;

/** The judge needs no more than 15 frames a second, and the encoder needs the processor. */
const MIN_FRAME_GAP_MS = 60;

type TrackingOptions = Pick<CameraFeedProps, "discipline" | "onFrame" | "onTracking">;

/** Kept between sets, so that the next one starts at once, also offline. */
let loadedWorker: Promise<Remote<PoseWorker>> | undefined;

async function loadWorker(): Promise<Remote<PoseWorker>> {
  const thread = new Worker(new URL("./poseWorker", window.location.href));
  const crashed = new Promise((_, reject) => thread.addEventListener("error", reject));
  const worker = wrap<PoseWorker>(thread);
  try {
    await Promise.race([worker.load(RUNTIME_PATH, await locateModels()), crashed]);
    return worker;
  } catch (error) {
    thread.terminate();
    loadedWorker = undefined;
    throw error;
  }
}

/** Resolves with the time at which the camera took the next frame. */
function nextFrame(video: HTMLVideoElement): Promise<number> {
  return new Promise((resolve) => {
    video.requestVideoFrameCallback((nowMs, frame) => resolve(frame.captureTime ?? nowMs));
  });
}

/** Tracks the lifter in a playing video until aborted. Frames that arrive meanwhile are skipped. */
export async function trackVideo(
  video: HTMLVideoElement,
  { discipline, onFrame, onTracking }: TrackingOptions,
  signal: AbortSignal,
): Promise<void> {
  try {
    const worker = await (loadedWorker ??= loadWorker());
    await worker.begin(discipline);
    onTracking("ready");
    for (let lastMs = -Infinity; !signal.aborted;) {
      const tMs = await nextFrame(video);
      if (tMs - lastMs < MIN_FRAME_GAP_MS) continue;
      lastMs = tMs;
      const arrivedAtMs = performance.now();
      const picture = await createImageBitmap(video);
      const size = { width: picture.width, height: picture.height };
      const pose = await worker.track(transfer(picture, [picture]), tMs);
      if (!signal.aborted) onFrame({ pose, size, arrivedAtMs });
    }
  } catch {
    if (!signal.aborted) onTracking("failed");
  }
}
