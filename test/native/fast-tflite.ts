// Runs the real weights. LiteRT is asynchronous, so it has a thread for which `runSync` waits.
import { once } from "node:events";
import path from "node:path";
import { MessageChannel, receiveMessageOnPort, Worker } from "node:worker_threads";

import type { PhoneModel } from "@/services/device/camera/frameReader";

const PATIENCE_MS = 60_000;

async function startThread() {
  const { port1: port, port2 } = new MessageChannel();
  const answered = new Int32Array(new SharedArrayBuffer(4));
  const entry = JSON.stringify(require.resolve("../pose-thread.ts"));
  const worker = new Worker(
    `import("tsx/esm/api").then((tsx) => tsx.tsImport(${entry}, ${entry}))`,
    {
      eval: true,
      workerData: { port: port2, answered },
      transferList: [port2],
    },
  );
  await once(worker, "message");
  return { worker, port, answered };
}

type Thread = Awaited<ReturnType<typeof startThread>>;

let thread: Promise<Thread> | undefined;

export async function stopModels(): Promise<void> {
  await (await thread)?.worker.terminate();
}

class Model implements PhoneModel {
  readonly name: string;
  readonly thread: Thread;

  constructor(url: string, started: Thread) {
    this.name = path.parse(url).name;
    this.thread = started;
  }

  runSync([input]: ArrayBuffer[]): ArrayBuffer[] {
    const { port, answered } = this.thread;
    Atomics.store(answered, 0, 0);
    port.postMessage({ name: this.name, input });
    // The last answer's notice may come late, and end a wait too soon.
    while (Atomics.wait(answered, 0, 0, PATIENCE_MS) === "ok");
    return receiveMessageOnPort(port)?.message;
  }
}

export const loadTensorflowModel = jest.fn(
  async ({ url }: { url: string }): Promise<PhoneModel> =>
    new Model(url, await (thread ??= startThread())),
);
