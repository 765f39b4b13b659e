import type { Discipline, PoseTrack, RepResult } from "@sidejudge/core";

export const CALL_NAMES = ["depth", "lockout"] as const;
export type CallName = (typeof CALL_NAMES)[number];

/** The call whose evidence is asked for. Each new object sends the player to its frame. */
export type CallFocus = { repIndex: number; call: CallName };

/** What was judged, for the player to draw over the video. */
export type JudgedSet = {
  discipline: Discipline;
  track: PoseTrack | null;
  reps: RepResult[];
  heightCm: number | null;
};

export type FocusProps = { focus: CallFocus | null; onFocus: (focus: CallFocus) => void };
