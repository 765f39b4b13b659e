// Times a movement from the bar's speed in every frame of the video.
import { clamp, quantile, sum } from "../numbers";
import type { TimeSpan, Trace } from "./phase";

export type Pace = { tMs: number; speed: number };

/** A speed is taken over at least this long, since recorders repeat frames. */
const SPEED_MS = 60;
/** Below this share of its top speed, a bar can't be told from a lifter who sways. */
const CREEP_SHARE = 0.1;
const REST_SHARE = 0.02;
const MAX_CREEP_MS = 150;
/** How far the landmarks may put a turn from the true one. */
const SLACK_MS = 1000;
/** The share of all that the bar travels in a phase that must go the phase's way. */
const ONE_WAY_SHARE = 2 / 3;

export function pacesOf(trace: Trace): Pace[] {
  return trace.flatMap((from, index) => {
    let ahead = index + 1;
    while ((trace[ahead]?.tMs ?? Infinity) - from.tMs < SPEED_MS) ahead++;
    const to = trace[ahead];
    if (!to) return [];
    return { tMs: (from.tMs + to.tMs) / 2, speed: (to.height - from.height) / (to.tMs - from.tMs) };
  });
}

/** When the speed falls below `least` for good: a sticking point is no end if more comes after it. */
function slowsMs(outwards: Pace[], least: number): number {
  let [gain, most, last] = [0, -Infinity, 0];
  outwards.forEach(({ speed }, index) => {
    gain += speed - least;
    if (gain > most) [most, last] = [gain, index];
  });
  const [fast, slow] = [outwards[last], outwards[last + 1]];
  if (!fast || !slow) return fast?.tMs ?? 0;
  return fast.tMs + ((slow.tMs - fast.tMs) * (fast.speed - least)) / (fast.speed - slow.speed);
}

/** The paces up to the first beyond `tMs` that is slower than `least`. */
function untilRest(outwards: Pace[], tMs: number, least: number): Pace[] {
  const awayMs = (at: number): number => Math.abs(at - (outwards[0]?.tMs ?? 0));
  const rest = outwards.findIndex((pace) => awayMs(pace.tMs) > awayMs(tMs) && pace.speed < least);
  return rest < 0 ? outwards : outwards.slice(0, rest + 1);
}

/** Follows a movement from its fastest moment to one end. It may stall only until `stallsMs`. */
function endMs(outwards: Pace[], stallsMs: number, topSpeed: number): number {
  const [creep, rest] = [CREEP_SHARE * topSpeed, REST_SHARE * topSpeed];
  const moving = untilRest(outwards, stallsMs, rest);
  // A bar loses its last speed evenly, so its stop is worked out from two moments before.
  const creepsMs = slowsMs(moving, creep);
  const slowingMs = creepsMs - slowsMs(moving, 2 * creep);
  const restsMs = slowsMs(untilRest(moving, creepsMs, rest), rest);
  const longestMs = Math.min(MAX_CREEP_MS, Math.abs(restsMs - creepsMs));
  return creepsMs + clamp(slowingMs, -longestMs, longestMs);
}

/** When the bar set off and stopped, on a path from one turn to the next. Null if the paces don't show it. */
export function movementEnds(paces: Pace[], path: Trace, rough: TimeSpan): TimeSpan | null {
  const [first, last] = [path[0], path.at(-1)];
  if (!first || !last) return null;
  const rises = last.height > first.height;
  const near = paces
    .filter(({ tMs }) => tMs >= first.tMs - SLACK_MS && tMs <= last.tMs + SLACK_MS)
    .map(({ tMs, speed }) => ({ tMs, speed: rises ? speed : -speed }));
  const within = near.filter(({ tMs }) => tMs >= rough.fromMs && tMs <= rough.toMs);
  const speeds = within.map(({ speed }) => speed);
  const topSpeed = quantile(speeds, 0.9);
  const fast = within.find(({ speed }) => speed >= topSpeed);
  const forwards = sum(speeds.filter((speed) => speed > 0));
  if (!fast || topSpeed <= 0 || forwards < ONE_WAY_SHARE * sum(speeds.map(Math.abs))) return null;

  const at = near.indexOf(fast);
  // At the top, what lies beyond a rest is the walk from or to the rack.
  return {
    fromMs: endMs(near.slice(0, at + 1).reverse(), rises ? first.tMs : rough.fromMs, topSpeed),
    toMs: endMs(near.slice(at), rises ? rough.toMs : last.tMs, topSpeed),
  };
}
