import type { Discipline, Landmark, PoseFrame } from "@sidejudge/core";
import { bodyRegion, type Size } from "@sidejudge/pose";

import { spread } from "../statistics";
import { CLARITY, type Joint, limbClarity, midpoint } from "./body";
import type { PoseReader } from "./pose-reader";

const VOTERS = 5;
const QUARTER_TURN = Math.PI / 2;
const MIN_SHIN_RISE = 0.5;

/** A load is carried straight above its support: the feet, or on the bench the elbows. */
function turnsFor(landmarks: Landmark[], size: Size, discipline: Discipline): number | null {
  const lean = (from: Joint, to: Joint): number =>
    bodyRegion(midpoint(landmarks, from, size), midpoint(landmarks, to, size)).angle;
  const up = discipline === "bench" ? lean("Elbow", "Wrist") : lean("Ankle", "Shoulder");
  const turns = (4 - Math.round(up / QUARTER_TURN)) % 4;
  // The shins must then stand too, or a push-up would be turned into a bench press.
  const shinRise = Math.cos(lean("Ankle", "Knee") + turns * QUARTER_TURN);
  return turns === 0 || shinRise > MIN_SHIN_RISE ? turns : null;
}

/** The clockwise quarter turns that set the picture upright: a propped phone can mistake up. */
export async function turnsToUpright(reader: PoseReader, discipline: Discipline): Promise<number> {
  const votes = new Set<number>();
  for (const [scanTurns, index] of spread([...reader.timesMs.keys()], VOTERS).entries()) {
    const [surest] = await reader.detect(index, scanTurns);
    const sighting = surest && (await reader.sight(index, surest.region));
    if (!sighting || limbClarity(sighting) < CLARITY.guessed) continue;
    const turns = turnsFor(sighting.landmarks, reader.size, discipline);
    if (turns === null) continue;
    // Nearly every video is upright, so that takes one frame's word, and any other way two.
    if (votes.has(turns) || (turns === 0 && votes.size === 0)) return turns;
    votes.add(turns);
  }
  return 0;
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
