import { LIMITS } from "@sidejudge/core";
import type { LiveReading } from "@sidejudge/judge/live";

import { type Framing, FRAMING_ADVICE } from "./framing";

/** Recording starts after this long even if the lifter was never seen whole. */
const COUNTDOWN_S = 20;
const SPOKEN_COUNTDOWN_S = 3;
/** Longer than someone takes to walk past the lens. */
const STEADY_MS = 1000;
const ADVICE_GAP_MS = 6000;
/** Time to rack the bar, or to begin one rep more than planned. */
const QUIET_MS = 6000;
/** A set that seems short may only be miscounted, so it gets time for every missing rep. */
const QUIET_PER_MISSING_REP_MS = 10_000;
const TIME_WARNING_S = 20;

/** What is known of the lifter at one moment. */
export type Sight = Pick<LiveReading, "light" | "reps" | "moving"> & { framing: Framing };

export type Cue = { kind: "say"; text: string } | { kind: "tone" | "start" | "stop" };

type Waiting = {
  phase: "waiting";
  sinceMs: number;
  secondsLeft: number;
  framing: Framing;
  framedSinceMs: number;
  advisedAtMs: number;
};

type Following = {
  phase: "following";
  sinceMs: number;
  /** Null for a take that was started by hand, which is also stopped by hand. */
  plannedReps: number | null;
  repsBefore: number;
  reps: number;
  /** The rep for which the tone last sounded. */
  tonedRep: number;
  atDepth: boolean;
  activeAtMs: number;
  longestRestMs: number;
  warned: boolean;
};

export type HandsFree = Waiting | Following | { phase: "finished" };
type Step = { state: HandsFree; cues: Cue[] };

const say = (text: string): Cue => ({ kind: "say", text });

export function waitForLifter(nowMs: number): HandsFree {
  return {
    phase: "waiting",
    sinceMs: nowMs,
    secondsLeft: COUNTDOWN_S,
    framing: "nobody",
    framedSinceMs: nowMs,
    advisedAtMs: -Infinity,
  };
}

export function followSet(
  nowMs: number,
  sight: Sight | null,
  plannedReps: number | null,
): HandsFree {
  return {
    phase: "following",
    sinceMs: nowMs,
    plannedReps,
    repsBefore: sight?.reps ?? 0,
    reps: 0,
    tonedRep: 0,
    atDepth: sight?.light === "green",
    activeAtMs: nowMs,
    longestRestMs: 0,
    warned: false,
  };
}

function stepWaiting(before: Waiting, nowMs: number, sight: Sight | null): Step {
  const framing = sight?.framing ?? "nobody";
  const framedSinceMs = framing === before.framing ? before.framedSinceMs : nowMs;
  const secondsLeft = Math.ceil(COUNTDOWN_S - (nowMs - before.sinceMs) / 1000);
  const state = { ...before, framing, framedSinceMs, secondsLeft };
  const steady = nowMs - framedSinceMs >= STEADY_MS;

  if (secondsLeft <= 0 || (framing === "whole" && (steady || sight?.moving))) {
    return { state: { phase: "finished" }, cues: [{ kind: "start" }] };
  }
  if (secondsLeft <= SPOKEN_COUNTDOWN_S) {
    return { state, cues: secondsLeft < before.secondsLeft ? [say(String(secondsLeft))] : [] };
  }
  if (sight && framing !== "whole" && steady && nowMs - before.advisedAtMs >= ADVICE_GAP_MS) {
    return { state: { ...state, advisedAtMs: nowMs }, cues: [say(FRAMING_ADVICE[framing])] };
  }
  return { state, cues: [] };
}

function watch(before: Following, nowMs: number, sight: Sight): Following {
  const reps = sight.reps - before.repsBefore;
  const atDepth = sight.light === "green";
  const active = sight.moving || reps > before.reps;
  const betweenReps = before.reps > 0 && before.reps < (before.plannedReps ?? 0);
  const restMs = active && betweenReps ? nowMs - before.activeAtMs : 0;
  return {
    ...before,
    reps,
    atDepth,
    tonedRep: atDepth && !before.atDepth ? reps + 1 : before.tonedRep,
    activeAtMs: active ? nowMs : before.activeAtMs,
    longestRestMs: Math.max(before.longestRestMs, restMs),
  };
}

function setIsOver(state: Following, nowMs: number): boolean {
  if (state.plannedReps === null || state.reps === 0) return false;
  const missingReps = Math.max(0, state.plannedReps - state.reps);
  const quietMs = QUIET_MS + state.longestRestMs + missingReps * QUIET_PER_MISSING_REP_MS;
  return nowMs - state.activeAtMs >= quietMs;
}

function stepFollowing(before: Following, nowMs: number, sight: Sight | null): Step {
  const warned = nowMs - before.sinceMs >= (LIMITS.takeS - TIME_WARNING_S) * 1000;
  const state = { ...(sight ? watch(before, nowMs, sight) : before), warned };
  if (setIsOver(state, nowMs)) {
    return { state: { phase: "finished" }, cues: [{ kind: "stop" }, say("Set recorded")] };
  }

  const cues: Cue[] = [];
  if (state.warned && !before.warned) cues.push(say(`${TIME_WARNING_S} seconds left`));
  if (state.reps > before.reps) cues.push(say(String(state.reps)));
  if (state.tonedRep > before.tonedRep) cues.push({ kind: "tone" });
  return { state, cues };
}

/** Moves on to the given moment. `sight` is null where the pose model is not running. */
export function stepHandsFree(state: HandsFree, nowMs: number, sight: Sight | null): Step {
  switch (state.phase) {
    case "waiting":
      return stepWaiting(state, nowMs, sight);
    case "following":
      return stepFollowing(state, nowMs, sight);
    case "finished":
      return { state, cues: [] };
  }
}
