import type { Ascent } from "./ascents";
import { between, type Sample, shareOfWay } from "./samples";
import type { LiftRules } from "../lifts/rules";

/** One end of a rep. */
export type Turn = {
  extreme: Sample;
  /** The frames at about the extreme's height. */
  samples: Sample[];
  /** False where the track has a gap, or ends, so that the true extreme may not have been seen. */
  whole: boolean;
};

export type Rep = Ascent & {
  low: Turn;
  high: Turn;
  /** The last moments before `rising`. */
  leadIn: Sample[];
  rising: Sample[];
  /** The way down: before the ascent or after it, as the lift goes. Empty if it wasn't filmed. */
  falling: Sample[];
  holdsBar: boolean;
};

/** Frames within this share of the travel from an extreme are at that end of the rep. */
const TURN_SHARE = 0.12;
/** So are those this close in time, however the model read them. */
const INSTANT_MS = 100;
const TURN_MS = 2000;
/** A little more than lies between the frames of the slowest phone. */
const MAX_GAP_MS = 450;

/** The unbroken run of samples around `centre` that pass the test. */
function runAround(samples: Sample[], centre: Sample, test: (sample: Sample) => boolean): Sample[] {
  const passes = (sample?: Sample): boolean =>
    sample !== undefined && Math.abs(sample.tMs - centre.tMs) <= TURN_MS && test(sample);
  let [from, to] = [centre.index, centre.index];
  while (passes(samples[from - 1])) from -= 1;
  while (passes(samples[to + 1])) to += 1;
  return samples.slice(from, to + 1);
}

/** Whether no frames are missing beside these. A turn that the track ends in must have been held. */
function isWhole(there: Sample[], samples: Sample[]): boolean {
  const heldMs = (there.at(-1)?.tMs ?? 0) - (there[0]?.tMs ?? 0);
  return there.every(({ index, tMs }) =>
    [samples[index - 1], samples[index + 1]].every((beside) =>
      beside ? Math.abs(beside.tMs - tMs) <= MAX_GAP_MS : heldMs > MAX_GAP_MS,
    ),
  );
}

function turnAt(samples: Sample[], extreme: Sample, opposite: Sample): Turn {
  const share = (sample: Sample): number => shareOfWay(sample, extreme, opposite);
  const there = runAround(samples, extreme, (sample) => share(sample) < 0.5).filter(
    (sample) => share(sample) <= TURN_SHARE || Math.abs(sample.tMs - extreme.tMs) <= INSTANT_MS,
  );
  return { extreme, samples: there, whole: isWhole(there, samples) };
}

function fallingOf(
  { before, bottom, top, after }: Ascent,
  samples: Sample[],
  rules: LiftRules,
): Sample[] {
  if (rules.startsAt === "top") return before ? between(samples, before, bottom) : [];
  return after ? between(samples, top, after) : [];
}

export function describeRep(ascent: Ascent, samples: Sample[], rules: LiftRules): Rep {
  const { bottom, top } = ascent;
  const low = turnAt(samples, bottom, top);
  const high = turnAt(samples, top, bottom);
  const rising = between(samples, bottom, top);
  // Once up, the lifter is free to rack the bar or let go of it.
  const arriving = high.samples.filter(({ index }) => index <= top.index);
  return {
    ...ascent,
    low,
    high,
    leadIn: runAround(samples, bottom, ({ index }) => index < bottom.index).slice(0, -1),
    rising,
    falling: fallingOf(ascent, samples, rules),
    holdsBar: [arriving, high.samples].some((atTop) => rules.holdsBar(low.samples, atTop, rising)),
  };
}
