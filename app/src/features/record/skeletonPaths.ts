import type { PoseFrame } from "@sidejudge/core";
import type { Size } from "@sidejudge/pose";

import { bonesOf, strokesPath } from "@/lib/posePaths";

/** SVG path data in the frame's own pixels. A joint is a stroke of no length, drawn by its caps. */
export type SkeletonPaths = { bones: string; joints: string };

export function skeletonPaths(pose: PoseFrame, size: Size): SkeletonPaths {
  const bones = bonesOf(pose);
  const joints = [...new Set(bones.flat())].map((joint) => [joint, joint]);
  return { bones: strokesPath(bones, size), joints: strokesPath(joints, size) };
}
