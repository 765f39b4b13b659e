import type { Discipline } from "@sidejudge/core";
import type { TimeSpan } from "@sidejudge/judge";
import type { Region, Sighting } from "@sidejudge/pose";

import { blendRegions, CLARITY, isWithin, SAME_POSTURE, workingClarity } from "./body";
import type { PoseReader } from "./pose-reader";
import type { Find } from "./survey";

/** A half-hidden body is often read better with more of its surroundings. */
const WIDER = 1.15;

async function sightNear(reader: PoseReader, index: number, aim: Region): Promise<Sighting | null> {
  const sighting = await reader.sight(index, aim);
  return sighting && isWithin(SAME_POSTURE, aim, sighting.region) ? sighting : null;
}

async function withSecondOpinion(
  reader: PoseReader,
  find: Find,
  discipline: Discipline,
): Promise<Find> {
  const { index, sighting: first } = find;
  const clarity = workingClarity(first, discipline);
  if (clarity >= CLARITY.plain) return find;
  const sighting = await sightNear(reader, index, {
    ...first.region,
    side: first.region.side * WIDER,
  });
  return sighting && workingClarity(sighting, discipline) > clarity ? { index, sighting } : find;
}

/** Inside the spans, fills in the frames that were skipped, and looks twice at the unclear ones. */
export async function lookClosely(
  reader: PoseReader,
  coarse: Find[],
  spans: TimeSpan[],
  discipline: Discipline,
): Promise<Find[]> {
  const decides = (index: number): boolean =>
    spans.some(
      ({ fromMs, toMs }) => reader.timesMs[index]! >= fromMs && reader.timesMs[index]! <= toMs,
    );
  const finds: Find[] = [];
  for (const [step, from] of coarse.entries()) {
    finds.push(decides(from.index) ? await withSecondOpinion(reader, from, discipline) : from);
    const to = coarse[step + 1] ?? from;
    for (let index = from.index + 1; index < to.index; index++) {
      if (!decides(index)) continue;
      const share = (index - from.index) / (to.index - from.index);
      const sighting = await sightNear(
        reader,
        index,
        blendRegions(from.sighting.region, to.sighting.region, share),
      );
      if (sighting) finds.push(await withSecondOpinion(reader, { index, sighting }, discipline));
    }
  }
  return finds;
}
