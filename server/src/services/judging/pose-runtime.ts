import { readFileSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";
import { compileFunction } from "node:vm";

import * as liteRt from "@litertjs/core";
import type { AsyncModel, PoseModels } from "@sidejudge/pose";
import { compilePoseModels } from "@sidejudge/pose/litert";

import { MODELS_DIR } from "../../paths";

const nodeRequire = createRequire(import.meta.url);

/** What a web worker's `importScripts` does for LiteRT's glue script, which also runs on Node. */
function importScripts(file: string): void {
  const source = `${readFileSync(file, "utf8")}\nreturn ModuleFactory;`;
  const run = compileFunction(source, ["require", "__filename", "__dirname"], { filename: file });
  Reflect.set(globalThis, "ModuleFactory", run.call(null, nodeRequire, file, path.dirname(file)));
}

/** Makes LiteRT, which is built for browsers, run in this thread. */
export async function startLiteRt(): Promise<void> {
  // LiteRT logs each model that it compiles, and that Node has no WebGPU. Real failures are thrown.
  const { warn } = console;
  const ignore = (): void => undefined;
  Object.assign(globalThis, { self: globalThis, importScripts, Module: { printErr: ignore } });
  console.warn = ignore;
  try {
    await liteRt.loadLiteRt(path.join(nodeRequire.resolve("@litertjs/core"), "../../wasm"));
  } finally {
    console.warn = warn;
  }
}

/** Loads the pose models into this thread. */
export async function loadPoseModels(): Promise<PoseModels<AsyncModel>> {
  await (liteRt.getGlobalLiteRtPromise() ?? startLiteRt());
  return compilePoseModels(liteRt, {
    detector: await readFile(path.join(MODELS_DIR, "detector.tflite")),
    landmarker: await readFile(path.join(MODELS_DIR, "pose_landmark_full.tflite")),
  });
}
