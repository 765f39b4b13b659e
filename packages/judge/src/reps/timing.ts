import type { RepTiming } from "@sidejudge/core";

import { bothSides } from "../body/measures";
import type { Posture } from "../body/posture";
import type { LiftRules } from "../lifts/rules";
import { medianOf, sum } from "../numbers";
import { fitMovement, type Trace } from "./movement-fit";
import { phaseOf, type TimeSpan } from "./phase";
import type { Rep } from "./rep";
import type { Sample } from "./samples";

/** When the bar moved one way. Null where that wasn't filmed. */
type Phase = TimeSpan | null;

/** This much of the wait on each side of a movement shows the heights that it rests at. */
const REST_MS = 700;

function seconds(span?: Phase): number | null {
  return span ? Math.max(0, Math.round(span.toMs - span.fromMs)) / 1000 : null;
}

export function barHeight(posture: Posture, { bar }: LiftRules): number {
  return -bothSides(posture, [bar], (side) => side[bar].y);
}

/** The joints' height in the picture. Each keeps one weight, since a changing one reads as movement. */
function traceOf(samples: Sample[], { timedBy }: LiftRules): Trace {
  const marks = timedBy.flatMap(({ joint, share }) =>
    (["left", "right"] as const).map((side) => {
      const weight = share * medianOf(samples, (sample) => sample[side][joint].visibility);
      return { joint, side, weight };
    }),
  );
  return samples.map((sample) => ({
    tMs: sample.tMs,
    height: -sum(marks.map(({ joint, side, weight }) => weight * sample[side][joint].y)),
  }));
}

/** The height that finds reps is not in step with the bar, so its span is only a first guess. */
function timePhase(path: Sample[], rules: LiftRules): Phase {
  const rough = phaseOf(path);
  if (!rough) return null;
  const near = path.filter(({ tMs }) => tMs > rough.fromMs - REST_MS && tMs < rough.toMs + REST_MS);
  return fitMovement(traceOf(near, rules), rough) ?? rough;
}

function wholeRise({ bottom, top }: Rep): TimeSpan {
  return { fromMs: bottom.tMs, toMs: top.tMs };
}

/** The badge's conditions are checked within these bounds, so they go by the height that found the rep. */
function boundsOf(rep: Rep, { startsAt }: LiftRules): Pick<RepTiming, "startMs" | "endMs"> {
  const ascent = phaseOf(rep.rising) ?? wholeRise(rep);
  const descent = phaseOf(rep.falling) ?? ascent;
  const [first, last] = startsAt === "top" ? [descent, ascent] : [ascent, descent];
  return { startMs: Math.round(first.fromMs), endMs: Math.round(last.toMs) };
}

/** Two movements that were fitted over the same moments turn in the middle of them. */
function withoutOverlaps(phases: Phase[]): Phase[] {
  return phases.map((phase, index) => {
    if (!phase) return null;
    const { fromMs, toMs } = phase;
    return {
      fromMs: Math.max(fromMs, (fromMs + (phases[index - 1]?.toMs ?? fromMs)) / 2),
      toMs: Math.min(toMs, (toMs + (phases[index + 1]?.fromMs ?? toMs)) / 2),
    };
  });
}

/** The set's movements in the order of time, two for each rep. */
export function timePhases(reps: Rep[], rules: LiftRules): Phase[] {
  const paths = reps.flatMap(({ falling, rising }) =>
    rules.startsAt === "top" ? [falling, rising] : [rising, falling],
  );
  return withoutOverlaps(paths.map((path) => timePhase(path, rules)));
}

export function timeRep(rep: Rep, repIndex: number, phases: Phase[], rules: LiftRules): RepTiming {
  const fromTop = rules.startsAt === "top";
  const ascentAt = 2 * repIndex + (fromTop ? 1 : 0);
  const ascent = phases[ascentAt] ?? wholeRise(rep);
  const landing = phases[ascentAt - 1];
  const descent = fromTop ? landing : phases[ascentAt + 1];
  const ascentS = seconds(ascent);
  const travel = (barHeight(rep.top, rules) - barHeight(rep.bottom, rules)) / rep.bottom.stature;
  return {
    ...boundsOf(rep, rules),
    descentS: seconds(descent),
    pauseS: seconds(landing && { fromMs: landing.toMs, toMs: ascent.fromMs }),
    ascentS,
    ascentSpeed: ascentS && travel > 0 ? travel / ascentS : null,
  };
}
