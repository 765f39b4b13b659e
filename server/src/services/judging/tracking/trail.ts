import type { Discipline } from "@sidejudge/core";
import { isUpsideDown, type Region, type Sighting } from "@sidejudge/pose";

import {
  blendRegions,
  CLARITY,
  isWithin,
  type Leeway,
  stationLeeway,
  workingClarity,
} from "./body";

type Seen = { tMs: number; sighting: Sighting };

/** What is known of the lifter on the way through a video, in either direction. */
export type Trail = {
  discipline: Discipline;
  last: Seen;
  beforeLast: Seen;
  /** Where they lift. It drifts after them: fast enough for a hand-held camera, not for a walker. */
  station: Region;
  /** How plainly they have been showing. */
  clarity: number;
  /** The number of frames looked at since they were last seen. */
  missed: number;
};

const ONE_STEP: Leeway = { distance: 0.22, scale: 1.45, lean: 1 };
const STATION_DRIFT_MS = 3000;
const CLARITY_DRIFT = 0.25;
/** Reps move the hips up and down. Only walking takes them this many region sides sideways. */
const SWAY = 0.18;
const AWAY_WORTH = 0.6;
/** A sighting this much worse than the recent ones calls for a second opinion. */
const DOUBT = 0.85;
/** The model expects the hips in the middle of its crop, so the aim leads a moving lifter. */
const LEAD = 0.5;
/** Left to itself, the crop shrinks onto a plate and stays there. */
const MIN_SIDE = 0.88;

export function startTrail(discipline: Discipline, first: Seen): Trail {
  const clarity = workingClarity(first.sighting, discipline);
  return {
    discipline,
    last: first,
    beforeLast: first,
    station: first.sighting.region,
    clarity,
    missed: 0,
  };
}

function isAtStation({ station, discipline }: Trail, region: Region): boolean {
  const sway = Math.abs(region.x - station.x) / station.side;
  return sway < SWAY && isWithin(stationLeeway(discipline), station, region);
}

/** Where to look next, in order. A bencher lies still, and a crop that wanders finds the spotter. */
export function nextAims(
  { discipline, last, beforeLast, station, missed }: Trail,
  tMs: number,
): Region[] {
  const { region } = last.sighting;
  if (discipline === "bench") return [station, region];
  const steps =
    missed > 0 ? 0 : Math.min(2, Math.abs((tMs - last.tMs) / (last.tMs - beforeLast.tMs)));
  const ahead = blendRegions(beforeLast.sighting.region, region, 1 + LEAD * steps);
  return [{ ...ahead, side: Math.max(region.side, MIN_SIDE * station.side) }, station];
}

/** Whether the lifter can be there, given where they lift and where they last were. */
export function isInReach(trail: Trail, region: Region): boolean {
  const leeway =
    trail.missed > 0 || trail.discipline === "bench" ? stationLeeway(trail.discipline) : ONE_STEP;
  return (
    !isUpsideDown(region) &&
    (isAtStation(trail, region) || isWithin(leeway, trail.last.sighting.region, region))
  );
}

/** What a sighting is worth as the lifter's next. Whoever stays outweighs whoever walks off. */
export function worth(trail: Trail, sighting: Sighting | null): number {
  if (!sighting || !isInReach(trail, sighting.region)) return 0;
  return (
    workingClarity(sighting, trail.discipline) *
    (isAtStation(trail, sighting.region) ? 1 : AWAY_WORTH)
  );
}

export function isConvincing(trail: Trail, sighting: Sighting | null): boolean {
  return worth(trail, sighting) >= DOUBT * trail.clarity;
}

export function extendTrail(trail: Trail, tMs: number, sighting: Sighting | null): Trail {
  if (!sighting) return { ...trail, missed: trail.missed + 1 };
  const { discipline, last, station, clarity } = trail;
  const offTheBench = discipline === "bench" && !isAtStation(trail, sighting.region);
  const seen = workingClarity(sighting, discipline);
  const drift =
    offTheBench || seen < Math.min(clarity, CLARITY.doubtful)
      ? 0
      : Math.min(0.2, Math.abs(tMs - last.tMs) / STATION_DRIFT_MS);
  return {
    discipline,
    last: { tMs, sighting },
    beforeLast: last,
    station: blendRegions(station, sighting.region, drift),
    clarity: clarity + (seen - clarity) * CLARITY_DRIFT,
    missed: 0,
  };
}
