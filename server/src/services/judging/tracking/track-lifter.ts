import type { PoseTrack } from "@sidejudge/core";
import { decidingSpans, judgeLift } from "@sidejudge/judge";

import { lookClosely } from "./close-look";
import { follow } from "./follow";
import type { PoseReader } from "./pose-reader";
import { type Find, type LifterHints, surveyPeople } from "./survey";

export type TrackingOptions = LifterHints & { onProgress: (share: number) => void };

const PEOPLE_TRIED = 2;
const COARSE_SHARE = 0.85;

function toTrack({ size, timesMs }: PoseReader, finds: Find[]): PoseTrack {
  const frames = finds.map(({ index, sighting: { landmarks, world } }) => ({
    tMs: timesMs[index]!,
    landmarks,
    world,
  }));
  return { ...size, frames };
}

async function lookCoarsely(
  reader: PoseReader,
  start: Find,
  options: TrackingOptions,
): Promise<Find[]> {
  const finds: Find[] = [];
  for await (const find of follow(reader, start, options.discipline)) {
    if (find.index < start.index) finds.unshift(find);
    else finds.push(find);
    options.onProgress(
      (COARSE_SHARE * (finds.at(-1)!.index - finds[0]!.index)) / reader.timesMs.length,
    );
  }
  return finds;
}

/**
 * Follows the lifter coarsely through the whole video, then closely where calls are made. Where
 * the likeliest person does no rep and the next one does, the first was a spotter or a coach.
 */
export async function trackLifter(
  reader: PoseReader,
  options: TrackingOptions,
): Promise<PoseTrack> {
  const { discipline } = options;
  let likeliest: PoseTrack | undefined;
  for (const person of (await surveyPeople(reader, options)).slice(0, PEOPLE_TRIED)) {
    const coarse = await lookCoarsely(reader, person, options);
    const track = toTrack(reader, coarse);
    if (judgeLift(track, { discipline }).reps.length > 0) {
      return toTrack(
        reader,
        await lookClosely(reader, coarse, decidingSpans(track, discipline), discipline),
      );
    }
    likeliest ??= track;
  }
  return likeliest ?? toTrack(reader, []);
}
