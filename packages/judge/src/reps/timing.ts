import type { RepTiming } from "@sidejudge/core";

import { bothSides } from "../body/measures";
import type { Posture } from "../body/posture";
import type { LiftRules } from "../lifts/rules";
import { medianOf } from "../numbers";
import { isFull } from "./calls";
import { movementEnds, type Pace, pacesOf } from "./movement-ends";
import { fitMovement } from "./movement-fit";
import { phaseOf, type TimeSpan, type Trace } from "./phase";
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

function tracesOf(samples: Sample[], { timedBy }: LiftRules): Trace[] {
  return (["left", "right"] as const).map((side) =>
    samples.map((sample) => ({ tMs: sample.tMs, height: -sample[side][timedBy].y })),
  );
}

/** The height that finds reps is not in step with the bar, so its span is only a first guess. */
function timePhase(path: Sample[], rules: LiftRules, paces: Pace[]): Phase {
  const rough = phaseOf(path);
  if (!rough) return null;
  const near = path.filter(({ tMs }) => tMs > rough.fromMs - REST_MS && tMs < rough.toMs + REST_MS);
  return movementEnds(paces, path, rough) ?? fitMovement(tracesOf(near, rules), rough) ?? rough;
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

/** Two movements that claim the same moments turn in the middle of them. */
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
function timePhases(reps: Rep[], rules: LiftRules, barTrace: Trace): Phase[] {
  const paces = pacesOf(barTrace);
  const paths = reps.flatMap(({ falling, rising }) =>
    rules.startsAt === "top" ? [falling, rising] : [rising, falling],
  );
  return withoutOverlaps(paths.map((path) => timePhase(path, rules, paces)));
}

/** How far the bar rose in each rep. Where all full reps go equally far, a difference is a misreading. */
function barTravels(reps: Rep[], rules: LiftRules): number[] {
  const measured = ({ bottom, top }: Rep): number =>
    (barHeight(top, rules) - barHeight(bottom, rules)) / bottom.stature;
  const alike = rules.hasFixedTravel ? reps.filter((rep) => isFull(rep, rules)) : [];
  const usual = medianOf(alike, measured);
  return reps.map((rep) => (alike.includes(rep) ? usual : measured(rep)));
}

/** Times a set as a whole, and gives the timing of any of its reps. */
export function timeSet(reps: Rep[], rules: LiftRules, barTrace: Trace): (rep: Rep) => RepTiming {
  const phases = timePhases(reps, rules, barTrace);
  const travels = barTravels(reps, rules);
  const fromTop = rules.startsAt === "top";
  return (rep) => {
    const repIndex = reps.indexOf(rep);
    const ascentAt = 2 * repIndex + (fromTop ? 1 : 0);
    const ascent = phases[ascentAt] ?? wholeRise(rep);
    const landing = phases[ascentAt - 1];
    const ascentS = seconds(ascent);
    const travel = travels[repIndex] ?? 0;
    return {
      ...boundsOf(rep, rules),
      descentS: seconds(fromTop ? landing : phases[ascentAt + 1]),
      pauseS: seconds(landing && { fromMs: landing.toMs, toMs: ascent.fromMs }),
      ascentS,
      ascentSpeed: ascentS && travel > 0 ? travel / ascentS : null,
    };
  };
}
