import { LIMITS } from "@sidejudge/core";
import { type AxiosProgressEvent, type AxiosRequestConfig, CanceledError } from "axios";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

import type { LiftServer } from "@/features/queue/machine/ports";
import { draftOf } from "@/features/queue/machine/takeRecord";
import { uploadTake } from "@/features/queue/machine/uploadTake";
import { untilStalled } from "@/services/api/transport";

import { Disk } from "./disk";
import { ManualClock } from "./manual-clock";
import { newLift } from "../server/takes";

const CHUNKS = 12;
const TICK_MS = 100;

/** The worst case: a request is buffered whole, so its progress stands at 100% from the start. */
class Uplink {
  readonly clock = new ManualClock();
  readonly requests = new Set<{ bitsLeft: number; answer(reply: null): void }>();
  mostAtOnce = 0;

  send({ signal, onUploadProgress }: AxiosRequestConfig, bytes: number): Promise<unknown> {
    return new Promise((answer, reject) => {
      this.requests.add({ bitsLeft: bytes * 8, answer });
      this.mostAtOnce = Math.max(this.mostAtOnce, this.requests.size);
      signal?.addEventListener?.("abort", () => reject(new CanceledError()));
      onUploadProgress?.({ loaded: bytes } as AxiosProgressEvent);
    });
  }

  async tick(kbitPerS: number): Promise<void> {
    this.clock.advance(TICK_MS);
    const share = (kbitPerS * TICK_MS) / this.requests.size;
    for (const request of this.requests) {
      request.bitsLeft -= share;
      if (request.bitsLeft <= 0 && this.requests.delete(request)) request.answer(null);
    }
    await vi.advanceTimersByTimeAsync(TICK_MS);
  }
}

/** One try of the app's upload, under its real time limit. */
async function uploadAt(kbitPerS: number) {
  const link = new Uplink();
  const { clock } = link;
  const { contents, files } = new Disk();
  const take = draftOf({ lift: newLift(), localVideoPath: "take.mp4" }, "lifter");
  contents.set(take.localVideoPath, Buffer.alloc(CHUNKS * LIMITS.chunkBytes));
  const missing = new Set(Array(CHUNKS).keys());
  const upload: LiftServer["upload"] = async (_id, _sizes, chunk) => {
    if (chunk) {
      await untilStalled({}, (watch) => link.send(watch, LIMITS.chunkBytes));
      missing.delete(chunk.index);
    }
    return { missing: { video: [...missing], thumbnail: [], landmarks: [] } };
  };

  const beganAtMs = clock.nowMs();
  const ended = vi.fn();
  uploadTake(take, { server: { upload }, files, clock, onProgress() {} }).then(ended, ended);
  while (!ended.mock.lastCall) await link.tick(kbitPerS);
  return {
    error: ended.mock.lastCall[0],
    missing: missing.size,
    mostAtOnce: link.mostAtOnce,
    tookMs: clock.nowMs() - beganAtMs,
  };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test.each([
  [64, 1],
  [100, 1],
  [700, 1],
  [1000, 3],
  [5000, 3],
])("at %i kbit/s one try sends the take, %i at a time at most", async (kbitPerS, mostAtOnce) => {
  const { tookMs, ...outcome } = await uploadAt(kbitPerS);

  expect(outcome).toEqual({ error: undefined, missing: 0, mostAtOnce });
  expect(tookMs).toBeLessThan((1.1 * CHUNKS * LIMITS.chunkBytes * 8) / kbitPerS);
});

test("a link that takes a chunk and then carries nothing times out after 81 s", async () => {
  const { error, tookMs } = await uploadAt(0);

  expect(error).toMatchObject({ kind: "timeout" });
  expect(Math.round(tookMs / 1000)).toBe(81);
});
