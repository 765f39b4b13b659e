// Runs in a Web Worker, so that the model holds up neither the recorder nor a tap.
import * as liteRt from "@litertjs/core";
import {
  type AsyncModel,
  type LiveTracker,
  type PixelImage,
  type PoseModels,
  startLiveTracker,
  trackFrame,
} from "@sidejudge/pose";
import { compilePoseModels } from "@sidejudge/pose/litert";
import { expose } from "comlink";

import type { PoseWorker } from "./poseWorker.types";

/** The model reads 256 pixels across the lifter, so more would only cost time to copy. */
const LONGEST_SIDE = 640;

const canvas = new OffscreenCanvas(LONGEST_SIDE, LONGEST_SIDE);
const context = canvas.getContext("2d", { willReadFrequently: true })!;

let models: PoseModels<AsyncModel>;
let tracker: LiveTracker;

function pixelsOf(picture: ImageBitmap): PixelImage {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(picture.width, picture.height));
  const width = Math.round(picture.width * scale);
  const height = Math.round(picture.height * scale);
  context.drawImage(picture, 0, 0, width, height);
  picture.close();
  const data = new Uint8Array(context.getImageData(0, 0, width, height).data.buffer);
  return { data, width, height, bytesPerRow: width * 4, format: "rgba" };
}

expose({
  async load(runtimeUrl, modelUrls) {
    // In a worker, Emscripten would look for its wasm file beside this script.
    Object.assign(self, { Module: { locateFile: (name: string) => runtimeUrl + name } });
    await liteRt.loadLiteRt(runtimeUrl);
    models = await compilePoseModels(liteRt, modelUrls);
  },
  begin(discipline) {
    tracker = startLiveTracker(discipline);
  },
  track: (picture, tMs) => trackFrame(tracker, models, pixelsOf(picture), tMs),
} satisfies PoseWorker);
