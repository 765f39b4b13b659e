import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";

import { BADGE_MIN_SCORE, type PoseTrack, type RepResult, type Verdict } from "@sidejudge/core";

import type { VideoJudge } from "../../server/src/services/judging";

export const EMPTY_TRACK: PoseTrack = { width: 720, height: 1280, frames: [] };

function passedRep(repIndex: number): RepResult {
  const startMs = repIndex * 3000;
  return {
    repIndex,
    depth: "pass",
    lockout: "pass",
    depthOk: true,
    lockoutOk: true,
    minKneeAngle: 58,
    minHipAngle: 52,
    evidence: {
      depth: { tMs: startMs + 1500, margin: 0.03, unit: "height" },
      lockout: { tMs: startMs + 2800, margin: 8, unit: "deg" },
    },
    timing: {
      startMs,
      endMs: startMs + 2800,
      descentS: 1.4,
      pauseS: 0.2,
      ascentS: 1.2,
      ascentSpeed: 0.3,
    },
  };
}

/** A verdict whose reps all pass, so that the badge depends on the score alone. */
export function verdictWith({ score = 82, reps = 1 }: { score?: number; reps?: number }): Verdict {
  const verified = score >= BADGE_MIN_SCORE;
  return {
    judgeVersion: 1,
    score,
    verified,
    reps: Array.from({ length: reps }, (_, index) => passedRep(index)),
    feedback: [{ severity: "info", text: "Every rep reached depth." }],
    deductions: [],
    conditions: [{ id: "score", met: verified, detail: `The form score is ${score}.` }],
  };
}

/** Passes any video at once, for tests of what happens around the judging. */
export function createScriptedJudge(): VideoJudge {
  return {
    async judge({ videoPath, claimedReps, onProgress }) {
      onProgress?.(0.5);
      const fingerprint = createHash("sha256")
        .update(await readFile(videoPath))
        .digest("hex");
      return {
        verdict: verdictWith({ reps: claimedReps }),
        track: EMPTY_TRACK,
        barTrace: [],
        durationS: 1,
        fingerprint,
      };
    },
    close: async () => {},
  };
}
