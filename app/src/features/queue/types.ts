import type { NewLift, PoseTrack, Verdict } from "@sidejudge/core";
import type { Size } from "@sidejudge/pose";

/** What is known of a take before the camera starts. */
export type NewTake = {
  lift: NewLift;
  /** Relative to the documents folder, whose own path can change with an update. */
  localVideoPath: string;
};

/** What the camera hands over when it stops. */
export type RecordedTake = NewTake & {
  /** On a phone the file at `localVideoPath` itself, in a browser a `blob:` URL. */
  videoUri: string;
  track: PoseTrack | null;
};

/** What is worked out from a take once it is safe on disk. */
export type TakeNotes = { thumbnailUri: string | null; provisional: Verdict | null };

/** A lift's statuses before it is scored, with `draft` before Submit and `discarded` at the end. */
export const TAKE_STATUSES = [
  "draft",
  "local",
  "uploading",
  "analysing",
  "failed",
  "discarded",
] as const;
export type TakeStatus = (typeof TAKE_STATUSES)[number];

/** A recording that this device keeps until the server has scored it. */
export type Take = NewTake & {
  userId: string;
  frameSize: Size | null;
  provisional: Verdict | null;
  status: TakeStatus;
  photosPending: boolean;
  /** Whether the server may know of the lift, so that a discard has to reach it too. */
  onServer: boolean;
  attempts: number;
  lastError: string | null;
  /** Whether that error was the analysis's, after an upload that went well. */
  inAnalysis?: boolean;
  /** When the next automatic try is due. Null on a failed take that waits for its owner. */
  retryAtMs: number | null;
};
