import type { Discipline } from "@sidejudge/core";
import {
  type LiveTracker,
  type PixelImage,
  type PoseModels,
  startLiveTracker,
  type SyncModel,
  trackFrameSync,
} from "@sidejudge/pose";

import type { TrackedFrame } from "./types";

/** The part of vision-camera's `Frame` that is read here. */
export type CameraFrame = Pick<PixelImage, "width" | "height" | "bytesPerRow"> & {
  pixelFormat: string;
  timestamp: number;
  getPixelBuffer(): ArrayBuffer;
  dispose(): void;
};

export type PhoneModel = { runSync(inputs: ArrayBuffer[]): ArrayBuffer[] };

export type FrameResult = Pick<TrackedFrame, "pose" | "size"> & { busyMs: number };

type FrameReaderOptions = {
  models: PoseModels<PhoneModel>;
  discipline: Discipline;
  /** What one unit of a frame's timestamp is worth. */
  timestampUnitMs: number;
};

function pixelsOf(frame: CameraFrame): PixelImage {
  "worklet";
  return {
    data: new Uint8Array(frame.getPixelBuffer()),
    width: frame.width,
    height: frame.height,
    bytesPerRow: frame.bytesPerRow,
    format: frame.pixelFormat === "rgb-bgra-8-bit" ? "bgra" : "rgba",
  };
}

function callable(model: PhoneModel): SyncModel {
  "worklet";
  return (input) => model.runSync([input.buffer]).map((output) => new Float32Array(output));
}

/** A worklet that finds the lifter in each frame, and hands the frame back to the camera. */
export function createFrameReader({
  models,
  discipline,
  timestampUnitMs,
}: FrameReaderOptions): (frame: CameraFrame) => FrameResult {
  // The camera's thread gets its own copy of this, and keeps it from frame to frame.
  const kept: { tracker?: LiveTracker } = {};
  return (frame) => {
    "worklet";
    try {
      const beganAtMs = Date.now();
      kept.tracker ??= startLiveTracker(discipline);
      const image = pixelsOf(frame);
      const pose = trackFrameSync(
        kept.tracker,
        { detector: callable(models.detector), landmarker: callable(models.landmarker) },
        image,
        frame.timestamp * timestampUnitMs,
      );
      const size = { width: image.width, height: image.height };
      return { pose, size, busyMs: Date.now() - beganAtMs };
    } finally {
      frame.dispose();
    }
  };
}
