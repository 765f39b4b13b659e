import { existsSync } from "node:fs";

import { inProject } from "../dev/paths";

/**
 * A path in `../shared`, which holds real clips and meet results that the project may not carry.
 * Tests that read it are skipped where it is absent.
 */
export function sharedPath(...segments: string[]): string {
  return inProject("..", "shared", ...segments);
}

export function sharedClip(id: string): string {
  return sharedPath("lifts", "clips", `${id}.mp4`);
}

export const HAS_SHARED_MATERIAL = existsSync(sharedPath("lifts", "labels.json"));
