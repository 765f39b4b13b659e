// The thread behind `native/fast-tflite.ts`.
import { type MessagePort, parentPort, workerData } from "node:worker_threads";

import { loadPoseModels } from "../server/src/services/judging/pose-runtime";

const { port, answered }: { port: MessagePort; answered: Int32Array } = workerData;
const models = await loadPoseModels();

port.on("message", async ({ name, input }: { name: keyof typeof models; input: ArrayBuffer }) => {
  const outputs = await models[name](new Float32Array(input));
  port.postMessage(outputs.map((output) => output.buffer));
  Atomics.store(answered, 0, 1);
  Atomics.notify(answered, 0);
});
parentPort?.postMessage("ready");
