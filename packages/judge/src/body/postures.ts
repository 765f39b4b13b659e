import type { PoseTrack } from "@sidejudge/core/body";

import { median, quantile } from "../numbers";
import { reach } from "./measures";
import { type Bone, BONES, type JointName, type Posture, readPosture } from "./posture";

/** Closer frames add nothing, and dropping them bounds the work for each second of a take. */
const MIN_FRAME_GAP_MS = 25;
const STATURE_STEP_MS = 500;
const STATURE_STEPS_AROUND = 8;
/** How far a body, and a bone, may stray from its size in the frames around, as a share of that size. */
const MAX_STRAY = 0.3;
const MAX_BONE_STRAY = 0.25;

function inTimeOrder({ frames, width, height }: PoseTrack): Posture[] {
  const read = frames.flatMap((frame) => readPosture(frame, width / height) ?? []);
  const kept: Posture[] = [];
  for (const posture of read.sort((a, b) => a.tMs - b.tMs)) {
    if (posture.tMs - (kept.at(-1)?.tMs ?? -Infinity) >= MIN_FRAME_GAP_MS) kept.push(posture);
  }
  return kept;
}

/** Each posture's stature as the seconds around it show it. Every half second has one vote. */
function steadyStatures(postures: Posture[]): number[] {
  const steps = new Map<number, number[]>();
  for (const { tMs, stature } of postures) {
    const step = Math.floor(tMs / STATURE_STEP_MS);
    steps.set(step, [...(steps.get(step) ?? []), stature]);
  }
  const groups = Array.from(steps.values());
  const votes = groups.map(median);
  return groups.flatMap((group, index) => {
    const from = Math.max(0, index - STATURE_STEPS_AROUND);
    return group.fill(median(votes.slice(from, index + STATURE_STEPS_AROUND + 1)));
  });
}

/** For each posture, whether the bone's length jumps. Turning to the camera only shortens it, and smoothly. */
function lengthJumps(postures: Posture[], { from, to, share }: Bone): boolean[] {
  const lengths = postures.map((posture) => reach(posture, from, to));
  const longest = quantile(lengths, 0.9) + MAX_BONE_STRAY * share;
  return lengths.map((length, index) => {
    const around = Math.min(2, index, lengths.length - 1 - index);
    const usual = median(lengths.slice(index - around, index + around + 1));
    return length > longest || Math.abs(length - usual) > MAX_BONE_STRAY * share;
  });
}

/** The track's postures, marked implausible where the body or a bone between `joints` changes size. */
export function readPostures(track: PoseTrack, joints: readonly JointName[]): Posture[] {
  const read = inTimeOrder(track);
  const statures = steadyStatures(read);
  const postures = read.map((posture, index) => {
    const steady = statures[index] ?? posture.stature;
    // Someone who walks up to the phone outgrows the median.
    const stature = Math.max(steady, posture.stature / (1 + MAX_STRAY / 2));
    return { ...posture, stature, plausible: Math.abs(posture.stature / steady - 1) < MAX_STRAY };
  });
  const bones = BONES.filter(({ from, to }) => joints.includes(from) && joints.includes(to));
  const jumps = bones.map((bone) => lengthJumps(postures, bone));
  return postures.map((posture, index) =>
    jumps.some((jumped) => jumped[index]) ? { ...posture, plausible: false } : posture,
  );
}
