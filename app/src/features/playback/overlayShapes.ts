import type { PoseFrame, PoseTrack } from "@sidejudge/core";
import { barPoint, type EvidenceLine, evidenceLines } from "@sidejudge/judge";

import { bonesOf, strokesPath } from "@/lib/posePaths";

import { framesBetween, poseAt } from "./trackTime";
import type { CallName, JudgedSet } from "./types";

type Point = { x: number; y: number };

/** SVG path data, in the video's own pixels. */
export type OverlayShapes = Record<"skeleton" | "barPath" | EvidenceLine["kind"], string>;

/** The bar's way through the latest rep that has begun. */
function barTrail({ discipline, reps }: JudgedSet, frames: PoseFrame[], now: PoseFrame): Point[] {
  const timing = reps.findLast((rep) => rep.timing.startMs <= now.tMs)?.timing;
  if (!timing) return [];
  const passed = framesBetween(frames, timing.startMs, Math.min(now.tMs, timing.endMs));
  const trail = now.tMs < timing.endMs ? [...passed, now] : passed;
  return trail.flatMap((frame) => barPoint(discipline, frame) ?? []);
}

/** What to draw at one moment, with the lines of a call if one is given. Null without a pose. */
export function overlayShapes(
  set: JudgedSet & { track: PoseTrack },
  tMs: number,
  call: CallName | null,
): OverlayShapes | null {
  const { track, discipline } = set;
  const pose = poseAt(track.frames, tMs);
  if (!pose) return null;

  const draw = (strokes: Point[][]): string => strokesPath(strokes, track);
  const lines = call ? evidenceLines(discipline, call, pose) : [];
  const linesOf = (kind: EvidenceLine["kind"]): string =>
    draw(lines.filter((line) => line.kind === kind).map(({ from, to }) => [from, to]));
  return {
    skeleton: draw(bonesOf(pose)),
    barPath: draw([barTrail(set, track.frames, pose)]),
    limb: linesOf("limb"),
    level: linesOf("level"),
  };
}
