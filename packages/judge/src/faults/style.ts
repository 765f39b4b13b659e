import {
  above,
  backwardLeanDeg,
  beside,
  centre,
  seenOnBothSides,
  shows,
  spaceDeg,
  spread,
  trunkLeanDeg,
} from "../body/measures";
import type { JointName, Posture } from "../body/posture";
import type { LiftRules } from "../lifts/rules";
import { medianOf, quantile } from "../numbers";
import type { Fault } from "./fault";
import type { Rep } from "../reps/rep";
import { type Sample, shareOfWay } from "../reps/samples";

type Measure = (sample: Sample) => number;

function partOfAscent({ rising, bottom, top }: Rep, from: number, to: number): Sample[] {
  return rising.filter((sample) => {
    const share = shareOfWay(sample, bottom, top);
    return sample.plausible && share >= from && share <= to;
  });
}

/** Where a lift is hardest, and form gives way. */
function stickingPart(rep: Rep): Sample[] {
  return partOfAscent(rep, 0.15, 0.65);
}

function onBothSides(samples: Sample[], ...joints: JointName[]): Sample[] {
  return samples.filter((sample) => seenOnBothSides(sample, joints));
}

function onOneSide(samples: Sample[], ...joints: JointName[]): Sample[] {
  return samples.filter((sample) => shows(sample, joints));
}

/** Comparing two parts of one rep cancels a tilted phone and the lifter's build. */
function change(from: Sample[], to: Sample[], measure: Measure): number {
  return from.length > 0 && to.length > 1 ? medianOf(to, measure) - medianOf(from, measure) : 0;
}

function kneesInside(posture: Posture): number {
  return ((spread(posture, "hip") + spread(posture, "ankle")) / 2 - spread(posture, "knee")) / 2;
}

function hipsOffCentre(posture: Posture): number {
  return (centre(posture, "hip").x - centre(posture, "ankle").x) / posture.stature;
}

function barTilt({ left, right, stature }: Posture): number {
  return (left.wrist.y - right.wrist.y) / stature;
}

/** Over the toes and in the picture too, since the model often tips a foot that hasn't moved. */
function heelRise({ high, low }: Rep): number {
  const standing = onOneSide(high.samples, "heel", "toe");
  const down = onOneSide(low.samples, "heel", "toe");
  return Math.min(
    change(standing, down, (sample) => above(sample, "heel", "toe")),
    change(standing, down, (sample) => -centre(sample, "heel").y / low.extreme.stature),
  );
}

/** How far the bar bows out from the straight line between its bottom and its top. */
function bow(rep: Rep, bar: JointName, place: Measure): number {
  const start = medianOf(rep.low.samples, place);
  const end = medianOf(rep.high.samples, place);
  const offLine: Measure = (sample) =>
    place(sample) - start - (end - start) * shareOfWay(sample, rep.bottom, rep.top);
  return Math.abs(
    change(onOneSide(rep.low.samples, bar), onOneSide(stickingPart(rep), bar), offLine),
  );
}

/** Both in the picture and from the feet: either alone may be a moving phone or a misread foot. */
function barBow(rep: Rep, { bar }: LiftRules): number {
  return Math.min(
    bow(rep, bar, (sample) => centre(sample, bar).x / rep.bottom.stature),
    bow(rep, bar, (sample) => beside(sample, bar, "ankle")),
  );
}

export const STYLE_FAULTS = {
  kneesCave: {
    title: "Knees cave",
    did: "the knees caved on the way up",
    cue: "Push your knees out over your toes.",
    views: ["front"],
    measure: (rep) => medianOf(onBothSides(stickingPart(rep), "knee", "ankle"), kneesInside),
    unit: "height",
    limit: 0.015,
  },
  hipShift: {
    title: "Hip shift",
    did: "the hips shifted to one side",
    cue: "Push evenly through both feet.",
    views: ["front"],
    measure: (rep) =>
      Math.abs(change(rep.high.samples, onBothSides(stickingPart(rep), "ankle"), hipsOffCentre)),
    unit: "height",
    limit: 0.035,
  },
  hipsRiseFirst: {
    title: "Hips rise first",
    did: "the hips rose first and tipped the chest forward",
    cue: "Raise your chest and hips together.",
    views: ["side", "diagonal"],
    measure: (rep) => change(rep.low.samples, partOfAscent(rep, 0.12, 0.4), trunkLeanDeg),
    unit: "deg",
    limit: 10,
  },
  heelsLift: {
    title: "Heels lift",
    did: "the heels rose",
    cue: "Keep your weight over the middle of the foot.",
    views: ["side", "diagonal"],
    measure: heelRise,
    unit: "height",
    limit: 0.03,
  },
  barDrift: {
    title: "Bar drift",
    did: "the bar drifted off a straight path",
    cue: "Keep the bar close and drive it in one line.",
    views: ["side"],
    measure: barBow,
    unit: "height",
    limit: 0.06,
  },
  hipsLift: {
    title: "Hips lift",
    did: "the hips rose off the bench",
    cue: "Push with your feet towards your head, not upwards.",
    views: ["side", "diagonal"],
    measure: (rep) =>
      change(rep.high.samples, stickingPart(rep), (sample) => above(sample, "hip", "shoulder")),
    unit: "height",
    limit: 0.05,
  },
  elbowFlare: {
    title: "Elbow flare",
    did: "the elbows flared from the body",
    cue: "Tuck your elbows a little and touch lower on the chest.",
    views: ["front"],
    measure: ({ low }) =>
      medianOf(onBothSides(low.samples, "elbow"), (sample) =>
        spaceDeg(sample, ["hip", "shoulder", "elbow"]),
      ),
    unit: "deg",
    limit: 85,
  },
  unevenLockout: {
    title: "Uneven lockout",
    did: "one hand lagged behind the other",
    cue: "Centre your grip and finish with both sides together.",
    views: ["front"],
    measure: (rep) =>
      Math.abs(
        change(
          onBothSides(rep.low.samples, "wrist"),
          onBothSides(partOfAscent(rep, 0.6, 0.98), "wrist"),
          barTilt,
        ),
      ),
    unit: "height",
    limit: 0.03,
  },
  leanBack: {
    title: "Leaning back",
    did: "the trunk leaned back",
    cue: "Squeeze your glutes and keep your ribs over your hips.",
    views: ["side", "diagonal"],
    measure: ({ high }) => quantile(high.samples.map(backwardLeanDeg), 0.7),
    unit: "deg",
    limit: 16,
  },
} satisfies Record<string, Fault>;
