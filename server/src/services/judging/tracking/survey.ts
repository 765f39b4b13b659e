import { type Discipline, JOINT, type PoseFrame } from "@sidejudge/core";
import { sum } from "@sidejudge/judge";
import { prominence, type Region, regionDistance, type Sighting } from "@sidejudge/pose";

import { maxBy, spread } from "../statistics";
import { CLARITY, isWithin, jointDistance, limbClarity, SAME_POSTURE, stationLeeway } from "./body";
import type { PoseReader } from "./pose-reader";

/** Someone found in one frame. */
export type Find = { index: number; sighting: Sighting };

export type LifterHints = { discipline: Discipline; deviceFrames: PoseFrame[] };

type Survey = LifterHints & { reader: PoseReader; finds: Find[] };

/** One person's finds, best first, and the sum of their claims to be the lifter. */
type Person = { finds: Find[]; support: number };

const SURVEY_GAP_MS = 2500;
const SURVEY_FRAMES = { min: 4, max: 10 };
const PEOPLE_PER_FRAME = 2;
const CONTENDERS = 3;
/** The mean claim of someone who is central, fills half the picture and shows half the time. */
const CONVINCING_CLAIM = 0.25;
/** With less than this share of the favourite's support, someone is plainly not being filmed. */
const RIVAL_SUPPORT = 0.2;
const SAME_BODY_DISTANCE = 0.1;
const CLEARER_BY = 0.05;
const DEVICE_CLOCK_MS = 500;
const DEVICE_FAVOUR = 1.5;

function followedByDevice({ reader, deviceFrames }: Survey, { index, sighting }: Find): boolean {
  return deviceFrames.some(({ tMs, landmarks }) => {
    if (Math.abs(tMs - reader.timesMs[index]!) > DEVICE_CLOCK_MS) return false;
    const hip = landmarks[JOINT.leftHip]!;
    const place = { x: hip.x * reader.size.width, y: hip.y * reader.size.height };
    return isWithin(SAME_POSTURE, sighting.region, { ...sighting.region, ...place });
  });
}

/** Two readings that share a face or hips are of one body, and only the clearer counts. */
function isMisread({ reader, finds }: Survey, { index, sighting }: Find): boolean {
  return finds.some(
    (other) =>
      other.index === index &&
      Math.min(
        jointDistance(other.sighting, sighting, JOINT.nose, reader.size),
        regionDistance(other.sighting.region, sighting.region),
      ) < SAME_BODY_DISTANCE &&
      limbClarity(other.sighting) > limbClarity(sighting) + CLEARER_BY,
  );
}

function claim(survey: Survey, find: Find): number {
  if (isMisread(survey, find)) return 0;
  const clarity = limbClarity(find.sighting);
  // Capped, or a spotter in plain view would outweigh a lifter behind a plate.
  const evidence = Math.min(1, (clarity - CLARITY.guessed) / (CLARITY.plain - CLARITY.guessed));
  return (
    Math.max(0.05, evidence) *
    prominence(find.sighting.region, survey.reader.size, survey.discipline) *
    (followedByDevice(survey, find) ? DEVICE_FAVOUR : 1)
  );
}

/** Groups the finds by place. Claims add up over time, and a passer-by is in no place for long. */
function contenders(survey: Survey): Person[] {
  const leeway = stationLeeway(survey.discipline);
  const groups: Find[][] = [];
  for (const find of survey.finds.toSorted((a, b) => claim(survey, b) - claim(survey, a))) {
    const group = groups.find(([best]) =>
      isWithin(leeway, best!.sighting.region, find.sighting.region),
    );
    if (group) group.push(find);
    else groups.push([find]);
  }
  const oncePerFrame = (find: Find, at: number, finds: Find[]): number =>
    finds.findIndex(({ index }) => index === find.index) === at ? claim(survey, find) : 0;
  return groups
    .map((finds) => ({ finds, support: sum(finds.map(oncePerFrame)) }))
    .sort((a, b) => b.support - a.support)
    .filter(({ support }, _, [favourite]) => support > RIVAL_SUPPORT * favourite!.support)
    .slice(0, CONTENDERS);
}

/** Each further look is aimed by the one before, which brings a rough aim onto the body. */
async function lookAt(survey: Survey, index: number, aim: Region, looks: number): Promise<void> {
  const sighting = await survey.reader.sight(index, aim);
  if (!sighting) return;
  if (looks > 1) return lookAt(survey, index, sighting.region, looks - 1);
  survey.finds.push({ index, sighting });
}

async function scan(survey: Survey, index: number, quarterTurns: number): Promise<void> {
  const { reader, discipline } = survey;
  const likeliest = (await reader.detect(index, quarterTurns))
    .map(({ region, score }) => ({
      region,
      promise: score * prominence(region, reader.size, discipline),
    }))
    .filter(({ promise }) => promise > 0)
    .sort((a, b) => b.promise - a.promise);
  for (const { region } of likeliest.slice(0, PEOPLE_PER_FRAME))
    await lookAt(survey, index, region, 1);
}

/** Where a lifter would be: in the middle, and on the bench lying either way. */
function usualPlaces(survey: Survey): Region[] {
  const { width, height } = survey.reader.size;
  const middle = { x: width / 2, y: 0.58 * height };
  if (survey.discipline !== "bench") return [{ ...middle, side: height, angle: 0 }];
  // Whoever shows best, be it the spotter or the lifter sitting up, tells how large people are here.
  const clearest = maxBy(survey.finds, ({ sighting }) => limbClarity(sighting));
  const side = Math.min(
    1.2 * Math.min(width, height),
    Math.max(height / 2, clearest?.sighting.region.side ?? Infinity),
  );
  return [1.4, -1.4].map((angle) => ({ ...middle, side, angle }));
}

/** The best find of everyone who could be the lifter, likeliest first. */
export async function surveyPeople(reader: PoseReader, hints: LifterHints): Promise<Find[]> {
  const survey: Survey = { ...hints, reader, finds: [] };
  const wanted = Math.max(SURVEY_FRAMES.min, Math.round(reader.timesMs.at(-1)! / SURVEY_GAP_MS));
  const indices = spread([...reader.timesMs.keys()], Math.min(wanted, SURVEY_FRAMES.max));
  for (const [turns, index] of indices.entries()) await scan(survey, index, turns % 4);

  // The detector needs a face, and plates hide faces.
  if ((contenders(survey)[0]?.support ?? 0) < CONVINCING_CLAIM * indices.length) {
    const places = usualPlaces(survey);
    for (const index of spread(indices, 3)) {
      for (const aim of places) await lookAt(survey, index, aim, 3);
    }
  }

  // Where there is a choice, look for each of them in the frames in which they were missed.
  const people = contenders(survey);
  for (const { finds } of people.length > 1 ? people : []) {
    const missed = indices.filter((index) => !finds.some((find) => find.index === index));
    for (const index of missed) await lookAt(survey, index, finds[0]!.sighting.region, 1);
  }
  return contenders(survey).map(({ finds }) =>
    maxBy(finds, ({ sighting }) => limbClarity(sighting))!,
  );
}
