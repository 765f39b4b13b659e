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

const SPIKE_MS = 230;

/** The items within `withinMs` of the one at `index`: equally many on both sides, so a slope keeps its value. */
export function around<T extends Posture>(items: T[], index: number, withinMs: number): T[] {
  const tMs = items[index]?.tMs ?? 0;
  const isNear = (item?: T): boolean => item !== undefined && Math.abs(item.tMs - tMs) <= withinMs;
  let count = 0;
  while (isNear(items[index - count - 1]) && isNear(items[index + count + 1])) count += 1;
  return items.slice(index - count, index + count + 1);
}

/** A median, except that among sparse frames it spares a peak which both sides lead up to. */
function withoutSpike(raw: Sample[], sample: Sample): number {
  const nearby = around(raw, sample.index, SPIKE_MS);
  const usual = medianOf(nearby, ({ height }) => height);
  const ledUpTo = (way: number): number => {
    const [near, far] = [raw[sample.index + way], raw[sample.index + 2 * way]];
    if (!near || !far) return usual;
    return (
      near.height + ((near.height - far.height) * (sample.tMs - near.tMs)) / (near.tMs - far.tMs)
    );
  };
  const isSparse = nearby.length <= 3;
  return isSparse ? median([usual, usual, sample.height, ledUpTo(-1), ledUpTo(1)]) : usual;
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
