import type { PoseTrack } from "@sidejudge/core";
import { useEffect, useRef, useState } from "react";

import { TRACK_PIECE_MS } from "@/features/queue/machine/trackPieces";
import type { Footage, OpenCamera, Recording, TrackedFrame } from "@/services/device/camera/types";

import { takeTrack } from "../takeTrack";

/** A take that storage already knows of, and that ends in `keep` or `abandon`. */
export type OpenTake = {
  videoPath: string;
  savePiece(piece: PoseTrack): void;
  keep(footage: Footage, track: PoseTrack | null): void;
  abandon(): void;
};

type Running = { recording: Recording; startedAtMs: number };
type RecorderState = { phase: "idle" | "starting" | "ended" } | ({ phase: "recording" } & Running);

export type Recorder = RecorderState & {
  start(): Promise<void>;
  stop(): void;
  /** Takes every tracked frame, and keeps those of the take. */
  note(frame: TrackedFrame): void;
};

type RecorderOptions = {
  camera: OpenCamera | null;
  inBackground: boolean;
  openTake: () => Promise<OpenTake>;
  onFailure: (message: string) => void;
};

/** Saves the frames as they come, until the footage is there. */
function footageOf(
  { recording, startedAtMs }: Running,
  frames: TrackedFrame[],
  take: OpenTake,
): Promise<Footage> {
  let saved = 0;
  const timer = setInterval(() => {
    const piece = takeTrack(frames.slice(saved), startedAtMs);
    saved = frames.length;
    if (piece) take.savePiece(piece);
  }, TRACK_PIECE_MS);
  return recording.footage.finally(() => clearInterval(timer));
}

/** Films one take. However it ends, even with the screen closed, what was filmed is kept. */
export function useRecorder({
  camera,
  inBackground,
  openTake,
  onFailure,
}: RecorderOptions): Recorder {
  const [state, setState] = useState<RecorderState>({ phase: "idle" });
  const tracked = useRef<TrackedFrame[] | null>(null);

  async function start(): Promise<void> {
    if (!camera || tracked.current) return;
    const frames: TrackedFrame[] = [];
    tracked.current = frames;
    setState({ phase: "starting" });
    const take = await openTake();
    try {
      const recording = await camera.record(take.videoPath);
      const running = { recording, startedAtMs: performance.now() };
      setState({ phase: "recording", ...running });
      const footage = await footageOf(running, frames, take);
      take.keep(footage, takeTrack(frames, running.startedAtMs));
      setState({ phase: "ended" });
    } catch {
      take.abandon();
      onFailure("The camera stopped before anything was recorded.");
      setState({ phase: "idle" });
    } finally {
      tracked.current = null;
    }
  }

  const recording = state.phase === "recording" ? state.recording : null;
  useEffect(() => {
    if (inBackground) recording?.stop();
    return recording?.stop;
  }, [recording, inBackground]);

  return {
    ...state,
    start,
    stop: () => recording?.stop(),
    note: (frame) => void tracked.current?.push(frame),
  };
}
