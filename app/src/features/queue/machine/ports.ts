import type { ChunkLabel, Lift, NewLift, UploadReply, UploadSizes } from "@sidejudge/core";

import type { Locks } from "@/services/device/locks.types";
import type { Chunk, TakeFiles } from "@/services/device/takeFiles.types";

import type { Take } from "../types";

/** One record for each take, so that writing one can never damage another. */
export type TakeStorage = {
  liftIds(): Promise<string[]>;
  read(liftId: string): Promise<string | null>;
  write(liftId: string, record: string): Promise<void>;
  remove(liftId: string): Promise<void>;
  /** Reports the records that another tab changes. */
  watch(onChange: (liftId: string) => void): () => void;
};

export type LabelledChunk = ChunkLabel & Chunk;

/** The server, as the queue needs it. A failed call rejects with an `ApiError`. */
export type LiftServer = {
  create(lift: NewLift): Promise<Lift>;
  read(liftId: string): Promise<Lift>;
  /** Without a chunk, asks what is missing. */
  upload(liftId: string, sizes: UploadSizes, chunk?: LabelledChunk): Promise<UploadReply>;
  retryAnalysis(liftId: string): Promise<Lift>;
  remove(liftId: string): Promise<void>;
};

export type Clock = {
  nowMs(): number;
  /** Returns a function that cancels the timer. */
  after(delayMs: number, run: () => void): () => void;
};

export type QueuePorts = {
  storage: TakeStorage;
  files: Omit<TakeFiles, "open" | "freeBytes">;
  locks: Locks;
  clock: Clock;
  /** The server, with every call cancelled by the signal. */
  connect(signal: AbortSignal): LiftServer;
  /** Rejects where the video was not saved. */
  saveToPhotos(take: Take): Promise<void>;
};

export type Connectivity = { online: boolean; socketOpen: boolean };

export type QueueListener = {
  /** The take's files are there until this has finished. */
  onScored(lift: Lift, take: Take): Promise<void> | void;
  onDiscarded(): void;
  onPhotosRefused(): void;
};
