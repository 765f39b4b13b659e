import type { BarBox, Trace } from "@sidejudge/judge";

import { riseIn } from "./optical-flow";
import type { Reel } from "../../video";

/**
 * The bar's height in every frame, from how the picture moves around it. It is not to scale, but it
 * shows when the bar starts and stops far better than landmarks, which jitter and lose the hands.
 */
export async function traceBar(miniatures: Reel<Uint8Array>, boxes: BarBox[]): Promise<Trace> {
  const trace: Trace = [];
  let [nearest, height] = [0, 0];
  let before: Uint8Array | undefined;
  for (const [index, tMs] of miniatures.timesMs.entries()) {
    const offMs = (at: number): number => Math.abs((boxes[at]?.tMs ?? Infinity) - tMs);
    while (offMs(nearest + 1) < offMs(nearest)) nearest++;
    const box = boxes[nearest];
    if (!box) break;
    const after = await miniatures.read(index);
    if (before) height += riseIn(before, after, box);
    trace.push({ tMs, height });
    before = after;
  }
  return trace;
}
