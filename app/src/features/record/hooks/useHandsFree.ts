import { useEffect, useRef, useState } from "react";
import useLatestCallback from "use-latest-callback";

import { openVoice } from "@/services/device/voice";
import type { Voice } from "@/services/device/voice.types";

import { type Cue, followSet, type Sight, stepHandsFree, waitForLifter } from "../handsFree";

const TICK_MS = 250;

type HandsFreeOptions = {
  /** Null while hands-free is off, or the camera is busy. */
  task: "wait" | "follow" | null;
  sight: Sight | null;
  plannedReps: number;
  start: () => void;
  stop: () => void;
};

/** Runs the hands-free machine. Gives the seconds until recording starts anyway, while it waits. */
export function useHandsFree({
  task,
  sight,
  plannedReps,
  start,
  stop,
}: HandsFreeOptions): number | null {
  const machine = useRef(waitForLifter(0));
  const startedItself = useRef(false);
  const [secondsLeft, setSecondsLeft] = useState<number | null>(null);

  const voice = useRef<Voice>(null);
  useEffect(() => {
    voice.current = openVoice();
    return voice.current.close;
  }, []);

  function act(cue: Cue): void {
    if (cue.kind === "say") return voice.current?.say(cue.text);
    if (cue.kind === "tone") return voice.current?.tone();
    if (cue.kind === "stop") return stop();
    startedItself.current = true;
    start();
  }

  const advance = useLatestCallback(() => {
    const { state, cues } = stepHandsFree(machine.current, performance.now(), sight);
    machine.current = state;
    setSecondsLeft(state.phase === "waiting" ? state.secondsLeft : null);
    cues.forEach(act);
  });

  const begin = useLatestCallback(() => {
    if (task === "wait") {
      startedItself.current = false;
      machine.current = waitForLifter(performance.now());
    } else {
      const stopAfterReps = startedItself.current ? plannedReps : null;
      machine.current = followSet(performance.now(), sight, stopAfterReps);
      voice.current?.say("Recording");
    }
  });

  useEffect(() => {
    if (!task) return undefined;
    begin();
    const ticker = setInterval(advance, TICK_MS);
    return () => clearInterval(ticker);
  }, [task, begin, advance]);

  // The tone is of use only at the moment of depth, so a change does not wait for the next tick.
  useEffect(() => {
    if (task) advance();
  }, [task, sight, advance]);

  return task === "wait" ? secondsLeft : null;
}
