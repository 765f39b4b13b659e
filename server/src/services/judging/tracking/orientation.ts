import type { PoseFrame } from "@sidejudge/core";

import { spread } from "../statistics";
import { CLARITY, limbClarity, midpoint } from "./body";
import type { PoseReader } from "./pose-reader";

const VOTERS = 4;

async function turnsInFrame(
  reader: PoseReader,
  index: number,
  scanTurns: number,
): Promise<number | null> {
  const [surest] = await reader.detect(index, scanTurns);
  const sighting = surest && (await reader.sight(index, surest.region));
  if (!sighting || limbClarity(sighting) < CLARITY.guessed) return null;
  const knees = midpoint(sighting.landmarks, "Knee", reader.size);
  const ankles = midpoint(sighting.landmarks, "Ankle", reader.size);
  const lean = Math.atan2(knees.x - ankles.x, ankles.y - knees.y);
  return (4 - Math.round(lean / (Math.PI / 2))) % 4;
}

/**
 * The clockwise quarter turns that would set the picture upright: a propped phone can be wrong
 * about which way is up. In all four lifts the shins stand on the floor, and so they tell.
 */
export async function turnsToUpright(reader: PoseReader): Promise<number> {
  const votes: number[] = [];
  for (const [scanTurns, index] of spread([...reader.timesMs.keys()], VOTERS).entries()) {
    const turns = await turnsInFrame(reader, index, scanTurns);
    if (turns !== null) votes.push(turns);
  }
  return (
    votes.find((turns) => 2 * votes.filter((vote) => vote === turns).length > votes.length) ?? 0
  );
}

/** Puts landmarks from a turned picture back where they are in the video. */
export function turnedBack(frames: PoseFrame[], quarterTurns: number): PoseFrame[] {
  if (quarterTurns === 0) return frames;
  const once = frames.map(({ tMs, landmarks }) => ({
    tMs,
    landmarks: landmarks.map((landmark) => ({ ...landmark, x: landmark.y, y: 1 - landmark.x })),
  }));
  return turnedBack(once, quarterTurns - 1);
}
