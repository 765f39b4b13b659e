import type { Discipline } from "@sidejudge/core";

import type { Region, Size } from "./region";

/** An arched bench press puts the head a little below the hips, so this is past level. */
const MAX_LEAN = 2;

/** No lift is done on one's head: the model has taken arms for legs. */
export function isUpsideDown(region: Region): boolean {
  "worklet";
  return Math.abs(region.angle) > MAX_LEAN;
}

/** How much a body looks like the one being filmed: large, central and, on the bench, lying. */
export function prominence(region: Region, size: Size, discipline: Discipline): number {
  "worklet";
  if (isUpsideDown(region)) return 0;
  const offCentre = Math.hypot(region.x / size.width - 0.5, (region.y / size.height - 0.5) / 2);
  const share = Math.min(1, region.side / Math.max(size.width, size.height));
  const posture = discipline === "bench" ? 0.2 + Math.sin(region.angle) ** 2 : 1;
  return share * Math.max(0.05, 1 - 1.5 * offCentre) * posture;
}
