import type { Landmark, PoseFrame, PoseTrack, Verdict } from "@sidejudge/core";
import { barPoint, judgeLift, type Trace } from "@sidejudge/judge";

import { type LifterScript, lifterTrack } from "../lifter";

export const VIEWS = ["side", "diagonal", "front", "rear"] as const;

/** The drawn lifter's track, at a phone's frame rate unless the script gives one. */
export function trackOf(script: LifterScript): PoseTrack {
  return lifterTrack({ fps: 15, ...script });
}

/** The bar's true height in every frame of the script's video. */
export function barTraceOf(script: LifterScript): Trace {
  return lifterTrack(script).frames.map((frame) => ({
    tMs: frame.tMs,
    height: -barPoint(script.discipline, frame)!.y,
  }));
}

export function verdictOf(script: LifterScript, track = trackOf(script)): Verdict {
  return judgeLift(track, { discipline: script.discipline });
}

/** Each rep as "depth lockout". */
export function callsOf({ reps }: Verdict): string[] {
  return reps.map(({ depth, lockout }) => `${depth} ${lockout}`);
}

export function faultsOf({ deductions }: Verdict): string[] {
  return deductions.map(({ fault }) => fault);
}

export function unmetOf({ conditions }: Verdict): string[] {
  return conditions.filter(({ met }) => !met).map(({ id }) => id);
}

export function changeLandmarks(
  track: PoseTrack,
  change: (mark: Landmark, index: number, frame: PoseFrame) => Partial<Landmark>,
): PoseTrack {
  const frames = track.frames.map((frame) => ({
    ...frame,
    landmarks: frame.landmarks.map((mark, index) => ({ ...mark, ...change(mark, index, frame) })),
  }));
  return { ...track, frames };
}

/** One take in which the scripts are performed one after another. */
export function inSuccession(first: PoseTrack, ...later: PoseTrack[]): PoseTrack {
  const frames = [...first.frames];
  for (const track of later) {
    const shiftMs = (frames.at(-1)?.tMs ?? 0) + 66 - (track.frames[0]?.tMs ?? 0);
    frames.push(...track.frames.map((frame) => ({ ...frame, tMs: frame.tMs + shiftMs })));
  }
  return { ...first, frames };
}

export function framesWhere(
  track: PoseTrack,
  keep: (tS: number, index: number) => boolean,
): PoseTrack {
  return { ...track, frames: track.frames.filter(({ tMs }, index) => keep(tMs / 1000, index)) };
}

/** Repeatable noise from -1 to 1. */
export function noise(seed: number): number {
  return (Math.sin(seed * 12.9898) * 43758.5453) % 1;
}
