import type { PoseTrack } from "@sidejudge/core";
import { DateTime } from "luxon";
import { useEffect, useRef, useState } from "react";

import type { Footage, OpenCamera, Recording, TrackedFrame } from "@/services/device/camera/types";

import { takeTrack } from "../takeTrack";

export type Shot = Footage & { track: PoseTrack | null; recordedAt: string };

type RecorderState =
  | { phase: "idle" | "starting" | "ended" }
  | { phase: "recording"; recording: Recording; startedAtMs: number };

export type Recorder = RecorderState & {
  start(): Promise<void>;
  stop(): void;
  /** Takes every tracked frame, and keeps those of the take. */
  note(frame: TrackedFrame): void;
};

type RecorderOptions = {
  camera: OpenCamera | null;
  inBackground: boolean;
  onShot: (shot: Shot) => void;
  onFailure: (message: string) => void;
};

/** Films one take. However it ends, even with the screen closed, `onShot` gets what was filmed. */
export function useRecorder({
  camera,
  inBackground,
  onShot,
  onFailure,
}: RecorderOptions): Recorder {
  const [state, setState] = useState<RecorderState>({ phase: "idle" });
  const tracked = useRef<TrackedFrame[] | null>(null);

  async function start(): Promise<void> {
    if (!camera || tracked.current) return;
    const frames: TrackedFrame[] = [];
    tracked.current = frames;
    setState({ phase: "starting" });
    try {
      const recording = await camera.record();
      const startedAtMs = performance.now();
      const recordedAt = DateTime.now().toISO();
      setState({ phase: "recording", recording, startedAtMs });
      const footage = await recording.footage;
      onShot({ ...footage, recordedAt, track: takeTrack(frames, startedAtMs) });
      setState({ phase: "ended" });
    } catch {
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
