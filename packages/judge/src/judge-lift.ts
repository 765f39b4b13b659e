import type { BadgeCondition, Discipline, PoseTrack, RepResult, Verdict } from "@sidejudge/core";

import { type Posture, readPosture } from "./body/posture";

export type JudgeOptions = { discipline: Discipline; claimedReps?: number };
export type TimeSpan = { fromMs: number; toMs: number };

function judgeRep(repIndex: number, start: Posture, bottom: Posture, end: Posture): RepResult {
  const margin = (0.15 - bottom.hipAboveKnee) / 4;
  const ascentS = (end.tMs - bottom.tMs) / 1000;
  return {
    repIndex,
    depth: margin > 0 ? "pass" : "fail",
    lockout: end.kneeDeg > 140 ? "pass" : "fail",
    depthOk: margin > 0,
    lockoutOk: end.kneeDeg > 140,
    minKneeAngle: bottom.kneeDeg,
    minHipAngle: bottom.hipDeg,
    evidence: {
      depth: { tMs: bottom.tMs, margin, unit: "height" },
      lockout: { tMs: end.tMs, margin: end.kneeDeg - 140, unit: "deg" },
    },
    timing: {
      startMs: start.tMs,
      endMs: end.tMs,
      descentS: (bottom.tMs - start.tMs) / 1000,
      pauseS: null,
      ascentS,
      ascentSpeed: (end.hipAboveKnee - bottom.hipAboveKnee) / 4 / ascentS,
    },
  };
}

function findReps(track: PoseTrack): RepResult[] {
  const reps: RepResult[] = [];
  let start: Posture | undefined;
  let bottom: Posture | undefined;
  for (const posture of track.frames.flatMap(
    (frame) => readPosture(frame, track.width / track.height) ?? [],
  )) {
    if (posture.hipAboveKnee < (bottom?.hipAboveKnee ?? 0.6)) bottom = posture;
    if (posture.hipAboveKnee < 0.85 || posture.kneeDeg < 155) continue;
    if (bottom) reps.push(judgeRep(reps.length, start ?? bottom, bottom, posture));
    start = posture;
    bottom = undefined;
  }
  return reps;
}

/** The verdict with more badge conditions. One with the same id is replaced. */
export function withConditions(verdict: Verdict, more: BadgeCondition[]): Verdict {
  const kept = verdict.conditions.filter(({ id }) => !more.some((added) => added.id === id));
  const conditions = [...kept, ...more];
  return { ...verdict, conditions, verified: conditions.every(({ met }) => met) };
}

export function judgeLift(track: PoseTrack, { claimedReps = 1 }: JudgeOptions): Verdict {
  const reps = findReps(track);
  const deep = reps.length > 0 && reps.every((rep) => rep.depthOk);
  const score = reps.length === 0 ? 0 : deep ? 100 : 65;
  return withConditions(
    { judgeVersion: 1, score, verified: false, reps, feedback: [], deductions: [], conditions: [] },
    [
      { id: "depth", met: deep, detail: deep ? "Every rep reached depth." : "Depth was missed." },
      { id: "reps", met: reps.length >= claimedReps, detail: `${reps.length} found.` },
    ],
  );
}

/** The stretches of a coarse track in which calls are made, in order and without overlap. */
export function decidingSpans(track: PoseTrack, discipline: Discipline): TimeSpan[] {
  return judgeLift(track, { discipline }).reps.map(({ evidence }) => ({
    fromMs: evidence.depth.tMs - 200,
    toMs: evidence.depth.tMs + 200,
  }));
}

/** The verdict as it stands once the lifter has corrected the number of reps. */
export function withClaimedReps(verdict: Verdict, claimedReps: number): Verdict {
  const found = verdict.reps.length;
  return withConditions(verdict, [
    { id: "reps", met: found >= claimedReps, detail: `${found} found.` },
  ]);
}
