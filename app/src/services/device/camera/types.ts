import type { Discipline, PoseFrame } from "@sidejudge/core";
import type { Size } from "@sidejudge/pose";

export type Facing = "back" | "front";

/** What the pose model made of one camera frame. */
export type TrackedFrame = {
  /** Upright and unmirrored, as the video is. Its `tMs` is on the camera's own clock. */
  pose: PoseFrame | null;
  size: Size;
  /** When the frame reached the model, by `performance.now()`. */
  arrivedAtMs: number;
};

/** How the preview shows the upright frame: mirrored first, then turned clockwise. */
export type Picture = { size: Size; mirrored: boolean; turnDeg: number };

export type Footage = {
  uri: string;
  /** Whether something other than `stop` or the time limit ended it, such as a call. */
  interrupted: boolean;
  /** Frees the memory that holds it in a browser, once it is stored. */
  release?: () => void;
};

export type Recording = {
  stop(): void;
  /** Rejects only when nothing was recorded. */
  footage: Promise<Footage>;
};

export type OpenCamera = {
  /**
   * Resolves once recording has begun. It ends by itself at the time limit. A phone records
   * straight to `path` among the take files, and a browser to memory.
   */
  record(path: string): Promise<Recording>;
};

export type TrackingStatus = "loading" | "ready" | "failed";

/** The phone's camera and the browser's. The preview fills its parent. */
export type CameraFeedProps = {
  facing: Facing;
  discipline: Discipline;
  /** `unlessMusicStops` leaves the microphone off where it would silence other apps. */
  sound: "on" | "off" | "unlessMusicStops";
  /** Null while the camera cannot record. */
  onCamera: (camera: OpenCamera | null) => void;
  onPicture: (picture: Picture) => void;
  onTracking: (status: TrackingStatus) => void;
  onFrame: (frame: TrackedFrame) => void;
  /** The message is fit to show. */
  onFailure: (message: string) => void;
};
