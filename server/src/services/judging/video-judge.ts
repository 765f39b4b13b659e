import { MessageChannel } from "node:worker_threads";

import { Piscina } from "piscina";

import { JUDGE_WORKER_FILE } from "../../paths";
import { withScratchDir } from "../scratch";
import { BadMediaError, fingerprintVideo, probeVideo, unpackVideo } from "../video";
import type { Judgement, JudgeRequest, VideoJudge } from "./types";
import type { JudgingReply, JudgingTask } from "./worker";

type Pool = Piscina<JudgingTask, JudgingReply>;

/** A thread holds about 200 MB of models, so an idle server gives them back. */
const IDLE_THREAD_MS = 5 * 60_000;
const UNPACKING_SHARE = 0.2;

/** Tracking starts over when it tries a second person, but a progress bar must not. */
function onlyForwards(onProgress?: (share: number) => void): (share: number) => void {
  let reached = 0;
  return (share) => {
    if (!(share > reached)) return;
    reached = share;
    onProgress?.(share);
  };
}

async function judgeVideo(pool: Pool, request: JudgeRequest, folder: string): Promise<Judgement> {
  const { videoPath, onProgress, signal, ...lift } = request;
  const { width, height, durationS, codec } = await probeVideo(videoPath, signal);
  const size = { width, height };
  const report = onlyForwards(onProgress);
  // ffmpeg runs from this thread: an aborted worker is stopped at once, and would orphan it.
  await unpackVideo(videoPath, size, folder, {
    signal,
    onProgressS: (doneS) => report(UNPACKING_SHARE * Math.min(1, doneS / durationS)),
  });

  const { port1: listener, port2: progress } = new MessageChannel();
  listener.on("message", (share) => report(UNPACKING_SHARE + (1 - UNPACKING_SHARE) * share));
  try {
    const [result, fingerprint] = await Promise.all([
      pool.run({ ...lift, size, folder, progress }, { signal, transferList: [progress] }),
      fingerprintVideo(videoPath, codec, signal),
    ]);
    if ("refusal" in result) throw new BadMediaError(result.refusal);
    return { ...result, durationS, fingerprint };
  } finally {
    listener.close();
  }
}

/** Judges videos off the event loop, on at most `threads` worker threads, started when needed. */
export function createVideoJudge({ threads }: { threads: number }): VideoJudge {
  const pool: Pool = new Piscina({
    filename: JUDGE_WORKER_FILE,
    minThreads: 0,
    maxThreads: threads,
    idleTimeout: IDLE_THREAD_MS,
  });
  return {
    judge: (request) => withScratchDir((folder) => judgeVideo(pool, request, folder)),
    close: () => pool.destroy(),
  };
}
