import type { Posture } from "../body/posture";
import type { LiftRules } from "../lifts/rules";
import { median, medianOf } from "../numbers";

/** A frame in which the lifter is in position, with the lift's height freed of spikes. */
export type Sample = Posture & {
  index: number;
  /** Its place among all frames, also those out of position. */
  frameIndex: number;
  height: number;
};

/** No bar goes there and back in less time than this. */
const SPIKE_MS = 200;
const SPIKE_STEPS = [-3, -2, -1, 0, 1, 2, 3];

/** The value `offsetMs` from the item at `index`, on the line between the frames around that moment. */
export function valueNear<T extends Posture>(
  items: T[],
  index: number,
  offsetMs: number,
  measure: (item: T) => number,
): number {
  const way = offsetMs < 0 ? -1 : 1;
  const tMs = (items[index]?.tMs ?? 0) + offsetMs;
  for (let at = index; ; at += way) {
    const [near, far] = [items[at], items[at + way]];
    if (!near || !far) return near ? measure(near) : 0;
    const share = (tMs - near.tMs) / (far.tMs - near.tMs);
    if (share <= 1) return (1 - share) * measure(near) + share * measure(far);
  }
}

/** A median over time, except that it spares a peak which both sides lead up to. */
function withoutSpike(raw: Sample[], { index, height }: Sample): number {
  const at = (offsetMs: number): number =>
    valueNear(raw, index, offsetMs, (sample) => sample.height);
  const usual = medianOf(SPIKE_STEPS, (step) => at((step * SPIKE_MS) / 3));
  const ledUpTo = (offsetMs: number): number => 2 * at(offsetMs) - at(2 * offsetMs);
  return median([usual, usual, height, ledUpTo(-0.8 * SPIKE_MS), ledUpTo(0.8 * SPIKE_MS)]);
}

export function readSamples(postures: Posture[], rules: LiftRules): Sample[] {
  const raw = postures
    .map((posture, frameIndex) => ({ ...posture, frameIndex }))
    .filter(rules.isInPosition)
    .map((posture, index) => ({ ...posture, index, height: rules.height(posture) }));
  return raw.map((sample) => ({ ...sample, height: withoutSpike(raw, sample) }));
}

/** From one sample to another, both included. */
export function between(samples: Sample[], from: Sample, to: Sample): Sample[] {
  return samples.slice(from.index, to.index + 1);
}

export function highest(first: Sample, others: Sample[]): Sample {
  return others.reduce((best, sample) => (sample.height > best.height ? sample : best), first);
}

export function lowest(first: Sample, others: Sample[]): Sample {
  return others.reduce((best, sample) => (sample.height < best.height ? sample : best), first);
}

/** How far a sample's height is along the way from one sample to another. */
export function shareOfWay(sample: Sample, from: Sample, to: Sample): number {
  return (sample.height - from.height) / (to.height - from.height);
}

/** The height that lies `share` of the way from one sample to another. */
export function partWay(from: Sample, to: Sample, share: number): number {
  return from.height + share * (to.height - from.height);
}
