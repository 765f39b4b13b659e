import { above, jointDeg, KNEE, shows } from "../body/measures";
import type { JointName, Posture } from "../body/posture";
import type { LiftRules } from "../lifts/rules";
import { medianOf, quantile } from "../numbers";
import type { Fault } from "./fault";
import { phaseOf } from "../reps/phase";
import type { Rep } from "../reps/rep";
import { type Sample, shareOfWay, valueNear } from "../reps/samples";
import { barHeight } from "../reps/timing";

const SPIKE_MS = 100;
/** Noise alone makes setbacks of up to this many times its usual size. */
const JITTER_FACTOR = 4;
const MAX_SINK = 0.02;
const DIP_MS = 1000;
const STANDING_THIGH = 0.24;

function showing(samples: Sample[], joints: readonly JointName[]): Sample[] {
  return samples.filter((sample) => sample.plausible && shows(sample, joints));
}

/** How far a frame's value usually lies off the line between its neighbours. */
function jitterOf(samples: Sample[], measure: (posture: Posture) => number): number {
  const strays = samples.flatMap((sample, index) => {
    const [before, after] = [samples[index - 1], samples[index + 1]];
    if (!before || !after) return [];
    const share = (sample.tMs - before.tMs) / (after.tMs - before.tMs);
    return Math.abs(measure(sample) - (1 - share) * measure(before) - share * measure(after));
  });
  return quantile(strays, 0.6);
}

/** The furthest that a value falls back on its way up, beyond what jitter explains. */
function setback(samples: Sample[], measure: (posture: Posture) => number): number {
  let best = -Infinity;
  let worst = 0;
  for (const index of samples.keys()) {
    const value = medianOf([-SPIKE_MS, 0, SPIKE_MS], (offsetMs) =>
      valueNear(samples, index, offsetMs, measure),
    );
    best = Math.max(best, value);
    worst = Math.max(worst, best - value);
  }
  return worst - JITTER_FACTOR * jitterOf(samples, measure);
}

/** It must sink both in the picture and on the body: either alone may be the camera or the model. */
function sinking(rep: Rep, rules: LiftRules): number {
  const seen = showing(rep.rising, [rules.bar]);
  const inThePicture = setback(seen, (posture) => barHeight(posture, rules) / rep.bottom.stature);
  return Math.min(inThePicture, setback(seen, rules.height));
}

function hipHeight(posture: Posture): number {
  return above(posture, "hip", "ankle");
}

function kneeDeg(posture: Posture): number {
  return jointDeg(posture, KNEE);
}

/** How far the knees bend again. The hips must drop with them, or it is only a hidden knee. */
function kneeDipDeg(samples: Sample[]): number {
  const seen = showing(samples, KNEE);
  return setback(seen, hipHeight) > 0.01 ? setback(seen, kneeDeg) : 0;
}

function legDriveDeg(rep: Rep): number {
  const fromMs = (phaseOf(rep.rising)?.fromMs ?? rep.bottom.tMs) - DIP_MS;
  return kneeDipDeg([...rep.leadIn, ...rep.rising].filter(({ tMs }) => tMs >= fromMs));
}

/** The knees also bend under a sinking bar, which is a fault of its own. */
function hitchDeg(rep: Rep, rules: LiftRules): number {
  if (sinking(rep, rules) > MAX_SINK) return 0;
  const { rising, bottom, top } = rep;
  return kneeDipDeg(
    rising.slice(rising.findIndex((sample) => shareOfWay(sample, bottom, top) > 0.35)),
  );
}

export const NO_LIFT_FAULTS = {
  barSinks: {
    title: "Bar sank",
    did: "the bar sank on its way up",
    cue: "Keep the bar moving up once it has started.",
    noLift: true,
    measure: sinking,
    unit: "height",
    limit: MAX_SINK,
  },
  hitch: {
    title: "Hitching",
    did: "the knees bent again under the bar",
    cue: "Drive the hips through without resting the bar on your thighs.",
    noLift: true,
    measure: hitchDeg,
    unit: "deg",
    limit: 12,
  },
  legDrive: {
    title: "Leg drive",
    did: "the knees dipped",
    cue: "Keep your knees locked from start to finish.",
    noLift: true,
    measure: legDriveDeg,
    unit: "deg",
    limit: 15,
  },
  notStanding: {
    title: "Not standing",
    did: "the hips were below standing height",
    cue: "Press standing up.",
    noLift: true,
    measure: ({ high }) =>
      medianOf(
        showing(high.samples, KNEE),
        (posture) => STANDING_THIGH - above(posture, "hip", "knee"),
      ),
    unit: "height",
    limit: 0.08,
  },
} satisfies Record<string, Fault>;
