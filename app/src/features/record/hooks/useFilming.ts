import { useState } from "react";

import type {
  CameraFeedProps,
  OpenCamera,
  Picture,
  TrackingStatus,
} from "@/services/device/camera/types";
import { useCloseWarning } from "@/services/device/closeWarning";

import type { Sight } from "../handsFree";
import type { SetPlan } from "../setPlan";
import { useHandsFree } from "./useHandsFree";
import { useInBackground } from "./useInBackground";
import { type LiveReadout, useLiveReadout } from "./useLiveReadout";
import { type Recorder, useRecorder } from "./useRecorder";
import { useRecordPreference } from "./useRecordPreference";
import { type Setback, useTakeKeeper } from "./useTakeKeeper";

/** What a phone's camera shows, assumed until the camera says. */
const PORTRAIT: Picture = { size: { width: 720, height: 1280 }, mirrored: false, turnDeg: 0 };

export type FilmingOptions = {
  plan: SetPlan;
  microphoneAllowed: boolean;
  onKept: (liftId: string) => void;
};

export type Filming = {
  feed: CameraFeedProps;
  picture: Picture;
  cameraReady: boolean;
  tracking: TrackingStatus;
  /** Null while the pose model is not running. */
  sight: Sight | null;
  readout: LiveReadout;
  recorder: Recorder;
  countdownS: number | null;
  setback: Setback | null;
  flip(): void;
};

/** Joins the camera to the live judge, the recorder and hands-free, for one take. */
export function useFilming({ plan, microphoneAllowed, onKept }: FilmingOptions): Filming {
  const [facing, setFacing] = useRecordPreference("facing");
  const [handsFree] = useRecordPreference("handsFree");
  const [camera, onCamera] = useState<OpenCamera | null>(null);
  const [picture, onPicture] = useState(PORTRAIT);
  const [tracking, onTracking] = useState<TrackingStatus>("loading");
  const [failure, onFailure] = useState<string | null>(null);

  const readout = useLiveReadout(plan.discipline);
  const keeper = useTakeKeeper(plan, onKept);
  const inBackground = useInBackground();
  const recorder = useRecorder({ camera, inBackground, openTake: keeper.openTake, onFailure });
  useCloseWarning(recorder.phase !== "idle");
  const sight = tracking === "ready" ? readout.sight : null;

  const waiting = recorder.phase === "idle" && camera !== null && tracking !== "loading";
  const task = recorder.phase === "recording" ? "follow" : waiting ? "wait" : null;
  const countdownS = useHandsFree({
    task: handsFree && !inBackground ? task : null,
    sight,
    plannedReps: plan.reps,
    start: recorder.start,
    stop: recorder.stop,
  });

  const allowedSound = handsFree ? "unlessMusicStops" : "on";
  const cameraFailed = failure !== null && recorder.phase === "idle";
  return {
    feed: {
      facing,
      discipline: plan.discipline,
      sound: microphoneAllowed ? allowedSound : "off",
      onCamera,
      onPicture,
      onTracking,
      onFailure,
      onFrame(frame) {
        recorder.note(frame);
        readout.read(frame);
      },
    },
    picture,
    cameraReady: camera !== null,
    tracking,
    sight,
    readout,
    recorder,
    countdownS,
    setback: cameraFailed ? { message: failure, retry: () => onFailure(null) } : keeper.setback,
    flip: () => setFacing(facing === "back" ? "front" : "back"),
  };
}
