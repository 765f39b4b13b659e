import { type Discipline, JOINT, type PoseFrame } from "@sidejudge/core";
import { prominence, type Region, regionDistance, scanTurns, type Sighting } from "@sidejudge/pose";

import { maxBy, sum } from "../statistics";
import type { PoseReader } from "./pose-reader";

/** Someone found in one frame, with the strength of their claim to be the lifter. */
export type Candidate = { index: number; sighting: Sighting; quarterTurns: number; claim: number };

export type LifterHints = { discipline: Discipline; deviceFrames: PoseFrame[] };

const SURVEY_GAP_MS = 2500;
const SURVEY_FRAMES = { min: 3, max: 12 };
const PEOPLE_PER_SCAN = 2;
export const SAME_PLACE = 0.15;
const DEVICE_CLOCK_MS = 500;

/** The middle one of each equal part of the frames. */
function surveyFrames(reader: PoseReader, indices: number[]): number[] {
  const wanted = Math.round(reader.timesMs.at(-1)! / SURVEY_GAP_MS);
  const count = Math.min(Math.max(wanted, SURVEY_FRAMES.min), SURVEY_FRAMES.max, indices.length);
  return Array.from({ length: count }, (_, part) => {
    return indices[Math.floor(((part + 0.5) / count) * indices.length)]!;
  });
}

function followedByDevice(
  reader: PoseReader,
  frames: PoseFrame[],
  index: number,
  region: Region,
): boolean {
  return frames.some(({ tMs, landmarks }) => {
    if (Math.abs(tMs - reader.timesMs[index]!) > DEVICE_CLOCK_MS) return false;
    const hip = landmarks[JOINT.leftHip]!;
    const followed = { ...region, x: hip.x * reader.size.width, y: hip.y * reader.size.height };
    return regionDistance(region, followed) < SAME_PLACE;
  });
}

function bodyVisibility({ landmarks }: Sighting): number {
  const body = landmarks.slice(JOINT.leftShoulder);
  return sum(body.map(({ visibility }) => visibility)) / body.length;
}

async function candidatesIn(
  reader: PoseReader,
  { discipline, deviceFrames }: LifterHints,
  index: number,
  quarterTurns: number,
): Promise<Candidate[]> {
  const candidates: Candidate[] = [];
  for (const { region, score } of (await reader.detect(index, quarterTurns)).slice(
    0,
    PEOPLE_PER_SCAN,
  )) {
    const sighting = await reader.sight(index, region);
    if (!sighting) continue;
    const hint = followedByDevice(reader, deviceFrames, index, sighting.region) ? 1.5 : 1;
    const looks = prominence(sighting.region, reader.size, discipline) * bodyVisibility(sighting);
    candidates.push({ index, sighting, quarterTurns, claim: score * looks * hint });
  }
  return candidates;
}

/** Scans a few frames, and picks the prominent person who stays in one place: passers-by don't. */
export async function findLifter(
  reader: PoseReader,
  indices: number[],
  hints: LifterHints,
): Promise<Candidate | undefined> {
  const candidates: Candidate[] = [];
  for (const index of surveyFrames(reader, indices)) {
    for (const quarterTurns of scanTurns(hints.discipline)) {
      candidates.push(...(await candidatesIn(reader, hints, index, quarterTurns)));
    }
  }
  return maxBy(candidates, ({ sighting, claim }) => {
    const there = candidates.filter(
      (other) => regionDistance(sighting.region, other.sighting.region) < SAME_PLACE,
    );
    return claim * sum(there.map((other) => other.claim));
  });
}
