// Times a movement from landmarks, which are too few and too shaky to show its ends.
import { clamp, sum } from "../numbers";
import type { TimeSpan, Trace } from "./phase";

/** A movement from rest to rest. All zeros is an even one that fills the rough span exactly. */
type Movement = {
  /** How much later than the rough span it starts and ends, as shares of that span. */
  start: number;
  end: number;
  /** How much quicker its first half is than its second. */
  skew: number;
  /** How much it slows in the middle, as at a sticking point. */
  stall: number;
};

type Fit = TimeSpan & { weight: number };

const TRAITS = ["start", "end", "skew", "stall"] as const;
const SEARCH_STEPS = [0.04, 0.02, 0.01, 0.005, 0.0025];
/** A few frames fit many movements, so an odd shape or a far-off end has to earn its place. */
const SHAPE_COST = 0.5;
const SHIFT_COST = 0.03;
/** With no more frames than the fit has unknowns, anything fits. */
const MIN_FRAMES = 7;
/** Heights that stray from the best fit by this share of the travel were misread, or the phone moved. */
const MAX_STRAY = 0.08;
/** A closer fit than this is luck. */
const MIN_STRAY = 0.005;
/** The true turn may lie a frame beyond the one that looked highest or lowest. */
const UNSEEN_MS = 330;

function progress({ start, end, skew, stall }: Movement, time: number): number {
  const turn = Math.PI * clamp((time - start) / (1 + end - start), 0, 1);
  const lead = skew * Math.sin(turn) + stall * Math.sin(2 * turn);
  return (1 - Math.cos(turn + Math.PI * lead)) / 2;
}

function centred(values: number[]): number[] {
  const mean = sum(values) / values.length;
  return values.map((value) => value - mean);
}

function dot(a: number[], b: number[]): number {
  return a.reduce((total, value, index) => total + value * (b[index] ?? 0), 0);
}

/** The squared error that is left once the movement has the resting heights that suit it best. */
function misfit(movement: Movement, times: number[], centredHeights: number[]): number {
  const curve = centred(times.map((time) => progress(movement, time)));
  const explained = dot(curve, centredHeights) ** 2 / (dot(curve, curve) + Number.EPSILON);
  return dot(centredHeights, centredHeights) - explained;
}

function oddness({ start, end, skew, stall }: Movement): number {
  return SHAPE_COST * (skew ** 2 + stall ** 2) + SHIFT_COST * (start ** 2 + end ** 2);
}

/** Nudges one trait at a time, in ever smaller steps, for as long as that lowers the cost. */
function cheapest(costOf: (movement: Movement) => number): Movement {
  let best: Movement = { start: 0, end: 0, skew: 0, stall: 0 };
  let least = costOf(best);
  for (const step of SEARCH_STEPS) {
    let before: Movement;
    do {
      before = best;
      for (const trait of TRAITS) {
        for (const nudge of [step, -step]) {
          const tried = { ...best, [trait]: best[trait] + nudge };
          const cost = costOf(tried);
          if (cost < least) [best, least] = [tried, cost];
        }
      }
    } while (best !== before);
  }
  return best;
}

/** The span of the smooth movement that best explains all of the trace. Null where none does. */
function fitTrace(trace: Trace, { fromMs, toMs }: TimeSpan): Fit | null {
  const [first, last] = [trace[0], trace.at(-1)];
  const spanMs = toMs - fromMs;
  const seen = trace.map(({ height }) => height);
  const travel = Math.max(...seen) - Math.min(...seen);
  if (!first || !last || trace.length < MIN_FRAMES || spanMs <= 0 || travel === 0) return null;

  const times = trace.map(({ tMs }) => (tMs - fromMs) / spanMs);
  const heights = centred(seen.map((height) => height / travel));
  const best = cheapest((movement) => misfit(movement, times, heights) + oddness(movement));
  const variance = misfit(best, times, heights) / trace.length;
  if (variance > MAX_STRAY ** 2) return null;

  const nearTrace = (tMs: number): number =>
    clamp(tMs, first.tMs - UNSEEN_MS, last.tMs + UNSEEN_MS);
  return {
    fromMs: nearTrace(fromMs + best.start * spanMs),
    toMs: nearTrace(toMs + best.end * spanMs),
    weight: 1 / Math.max(variance, MIN_STRAY ** 2),
  };
}

/** Fits each joint's trace by itself, and goes by those that fit well: the model often loses one hand. */
export function fitMovement(traces: Trace[], rough: TimeSpan): TimeSpan | null {
  const fits = traces.flatMap((trace) => fitTrace(trace, rough) ?? []);
  const weighed = (end: keyof TimeSpan): number =>
    sum(fits.map((fit) => fit.weight * fit[end])) / sum(fits.map(({ weight }) => weight));
  return fits.length > 0 ? { fromMs: weighed("fromMs"), toMs: weighed("toMs") } : null;
}
