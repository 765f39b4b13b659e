import type { PoseFrame } from "@sidejudge/core";
import { decidingSpans } from "@sidejudge/judge";
import type { Sighting } from "@sidejudge/pose";

import type { PoseReader } from "./pose-reader";
import { findLifter, type LifterHints } from "./survey";

const COARSE_GAP_MS = 160;

function coarseFrames(timesMs: number[]): number[] {
  const indices = [0];
  timesMs.forEach((tMs, index) => {
    if (tMs - timesMs[indices.at(-1)!]! >= COARSE_GAP_MS) indices.push(index);
  });
  return indices;
}

/** Follows the lifter coarsely through the whole video, then closely where calls are made. */
export async function trackLifter(
  reader: PoseReader,
  options: LifterHints & { onProgress: (share: number) => void },
): Promise<PoseFrame[]> {
  const coarse = coarseFrames(reader.timesMs);
  const lifter = await findLifter(reader, coarse, options);
  if (!lifter) return [];
  const seen: (Sighting | null)[] = [];
  seen[lifter.index] = lifter.sighting;
  const at = coarse.indexOf(lifter.index);
  let done = 0;
  for (const indices of [coarse.slice(at + 1), coarse.slice(0, at).reverse()]) {
    let { region } = lifter.sighting;
    for (const index of indices) {
      seen[index] = await reader.sight(index, region);
      region = seen[index]?.region ?? lifter.sighting.region;
      options.onProgress(++done / coarse.length);
    }
  }
  const frames = (): PoseFrame[] =>
    seen.flatMap((sighting, index) =>
      sighting
        ? { tMs: reader.timesMs[index]!, landmarks: sighting.landmarks, world: sighting.world }
        : [],
    );
  const spans = decidingSpans({ ...reader.size, frames: frames() }, options.discipline);
  for (const [index, tMs] of reader.timesMs.entries()) {
    const before = seen[index - 1];
    if (before && spans.some(({ fromMs, toMs }) => tMs >= fromMs && tMs <= toMs)) {
      seen[index] ??= await reader.sight(index, before.region);
    }
  }
  return frames();
}
