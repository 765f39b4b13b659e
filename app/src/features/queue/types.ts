import type { NewLift, PoseFrame, Verdict } from "@sidejudge/core";

export type FrameSize = { width: number; height: number };

/** What the camera hands over when it stops. */
export type RecordedTake = {
  lift: NewLift;
  /** A `file:` URI on a phone, a `blob:` or `data:` URL in a browser. */
  videoUri: string;
  frames: PoseFrame[];
  frameSize: FrameSize | null;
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
export type Take = Pick<RecordedTake, "lift" | "frameSize"> & {
  userId: string;
  provisional: Verdict | null;
  status: TakeStatus;
  /** Relative to the documents folder, whose own path can change with an update. */
  localVideoPath: string;
  /** Where the camera left the video, until it has been moved to `localVideoPath`. */
  cameraUri: string | null;
  photosPending: boolean;
  /** Whether the server may know of the lift, so that a discard has to reach it too. */
  onServer: boolean;
  attempts: number;
  lastError: string | null;
  /** When the next automatic try is due. Null on a failed take that waits for its owner. */
  retryAtMs: number | null;
};
