import type { Discipline, PoseTrack, Verdict } from "@sidejudge/core";
import type { Trace } from "@sidejudge/judge";

export type JudgeRequest = {
  videoPath: string;
  discipline: Discipline;
  claimedReps?: number;
  /** The device's landmarks. Null fails the `recordedInApp` condition; undefined leaves it out. */
  landmarksPath?: string | null;
  /** Told the share of the work that is done, from 0 to 1. */
  onProgress?: (share: number) => void;
  signal?: AbortSignal;
};

export type Judgement = {
  verdict: Verdict;
  /** What the server saw, and the verdict rests on. */
  track: PoseTrack;
  barTrace: Trace;
  durationS: number;
  fingerprint: string;
};

export type VideoJudge = {
  /** Rejects with `BadMediaError` where the video or the landmarks can't be read. */
  judge(request: JudgeRequest): Promise<Judgement>;
  close(): Promise<void>;
};
