import { type Remote, transfer, wrap } from "comlink";

import { publicFileUrl } from "../publicFile";
import { pixelsOf } from "./browserPixels";
import { locateModels } from "./modelAssets";
import type { PoseWorker } from "./poseWorker.types";
import { trackingHealth } from "./trackingHealth";
import type { CameraFeedProps, TrackedFrame } from "./types";

const RUNTIME_PATH = publicFileUrl("litert/");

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

async function readFrame(
  video: HTMLVideoElement,
  context: CanvasRenderingContext2D,
  worker: Remote<PoseWorker>,
  tMs: number,
): Promise<TrackedFrame> {
  const arrivedAtMs = performance.now();
  const size = { width: video.videoWidth, height: video.videoHeight };
  const image = await pixelsOf(video, context);
  const pose = await worker.track(transfer(image, [image.data.buffer]), tMs);
  return { pose, size, arrivedAtMs };
}

/** Tracks the lifter in a playing video until aborted. Frames that arrive meanwhile are skipped. */
export async function trackVideo(
  video: HTMLVideoElement,
  { discipline, onFrame, onTracking }: TrackingOptions,
  signal: AbortSignal,
): Promise<void> {
  const context = document.createElement("canvas").getContext("2d", { willReadFrequently: true })!;
  const health = trackingHealth(onTracking);
  try {
    const worker = await (loadedWorker ??= loadWorker());
    await worker.begin(discipline);
    onTracking("ready");
    for (let lastMs = -Infinity; !signal.aborted;) {
      const tMs = await nextFrame(video);
      // A video has no size while it changes cameras.
      if (tMs - lastMs < MIN_FRAME_GAP_MS || video.videoWidth === 0) continue;
      lastMs = tMs;
      const frame = await readFrame(video, context, worker, tMs).catch(health.frameFailed);
      if (!frame || signal.aborted) continue;
      health.frameRead();
      onFrame(frame);
    }
  } catch {
    if (!signal.aborted) onTracking("failed");
  }
}
