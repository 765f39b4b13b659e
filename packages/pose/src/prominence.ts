import type { Discipline } from "@sidejudge/core";

import type { Region, Size } from "./region";

/** How far a body leans from upright: 0 standing, 1 lying across the picture. */
export function recline(region: Region): number {
  "worklet";
  return Math.cos(region.angle) > 0 ? Math.abs(Math.sin(region.angle)) : 1;
}

/** The quarter turns at which to scan. The detector only finds people who are roughly upright. */
export function scanTurns(discipline: Discipline): number[] {
  "worklet";
  return discipline === "bench" ? [0, 1, -1] : [0];
}

/** How much a body looks like the one being filmed: large, central and, on the bench, lying. */
export function prominence(region: Region, size: Size, discipline: Discipline): number {
  "worklet";
  const offCentre = Math.hypot(region.x / size.width - 0.5, (region.y / size.height - 0.5) / 2);
  const share = Math.min(1, region.side / Math.max(size.width, size.height));
  const posture = discipline === "bench" ? 0.2 + recline(region) : 1;
  return share * Math.max(0.05, 1 - 1.5 * offCentre) * posture;
}
