import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { MessageChannel } from "node:worker_threads";

import { Piscina } from "piscina";

import { JUDGE_WORKER_FILE } from "../../paths";
import { fingerprintVideo, probeVideo, unpackVideo } from "../video";
import type { Judgement, JudgeRequest, VideoJudge } from "./types";
import type { JudgingResult, JudgingTask } from "./worker";

type Pool = Piscina<JudgingTask, JudgingResult>;

/** A thread holds about 200 MB of models, so an idle server gives them back. */
const IDLE_THREAD_MS = 5 * 60_000;
const UNPACKING_SHARE = 0.2;

async function judgeVideo(pool: Pool, request: JudgeRequest): Promise<Judgement> {
  const { videoPath, onProgress, signal, ...lift } = request;
  const { width, height, durationS, codec } = await probeVideo(videoPath, signal);
  const size = { width, height };
  const folder = await mkdtemp(path.join(tmpdir(), "sidejudge-frames-"));
  const { port1: listener, port2: progress } = new MessageChannel();
  listener.on("message", (share) => onProgress?.(UNPACKING_SHARE + (1 - UNPACKING_SHARE) * share));
  try {
    // ffmpeg runs from this thread: an aborted worker is stopped at once, and would orphan it.
    await unpackVideo(videoPath, size, folder, {
      signal,
      onProgressS: (doneS) => onProgress?.(UNPACKING_SHARE * Math.min(1, doneS / (durationS || 1))),
    });
    const [result, fingerprint] = await Promise.all([
      pool.run({ ...lift, size, folder, progress }, { signal, transferList: [progress] }),
      fingerprintVideo(videoPath, codec, signal),
    ]);
    return { ...result, durationS, fingerprint };
  } finally {
    listener.close();
    await rm(folder, { recursive: true, force: true, maxRetries: 3 });
  }
}

/** Judges videos off the event loop, on at most `threads` worker threads. */
export function createVideoJudge({ threads }: { threads: number }): VideoJudge {
  const pool: Pool = new Piscina({
    filename: JUDGE_WORKER_FILE,
    minThreads: 0,
    maxThreads: threads,
    idleTimeout: IDLE_THREAD_MS,
  });
  return { judge: (request) => judgeVideo(pool, request), close: () => pool.destroy() };
}
