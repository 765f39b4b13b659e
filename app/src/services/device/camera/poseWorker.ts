// Runs in a Web Worker, so that the model holds up neither the recorder nor a tap.
import * as liteRt from "@litertjs/core";
import {
  type AsyncModel,
  type LiveTracker,
  type PoseModels,
  startLiveTracker,
  trackFrame,
} from "@sidejudge/pose";
import { compilePoseModels } from "@sidejudge/pose/litert";
import { expose } from "comlink";

import type { PoseWorker } from "./poseWorker.types";

let models: PoseModels<AsyncModel>;
let tracker: LiveTracker;

async function download(url: string): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(url)).arrayBuffer());
}

expose({
  async load(runtimeUrl, modelUrls) {
    const Module = {
      // In a worker, Emscripten would look for its wasm file beside this script.
      locateFile: (name: string) => runtimeUrl + name,
      // LiteRT logs its progress as errors. Real failures are thrown.
      printErr() {},
    };
    Object.assign(self, { Module });
    const [detector, landmarker] = await Promise.all([
      download(modelUrls.detector),
      download(modelUrls.landmarker),
      liteRt.loadLiteRt(runtimeUrl),
    ]);
    models = await compilePoseModels(liteRt, { detector, landmarker });
  },
  begin(discipline) {
    tracker = startLiveTracker(discipline);
  },
  track: (image, tMs) => trackFrame(tracker, models, image, tMs),
} satisfies PoseWorker);
