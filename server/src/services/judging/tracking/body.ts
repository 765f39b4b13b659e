import { type Discipline, JOINT, type Landmark } from "@sidejudge/core";
import { type Point, type Region, regionDistance, type Sighting, type Size } from "@sidejudge/pose";

import { mean } from "../statistics";

export const JOINT_NAMES = ["Shoulder", "Elbow", "Wrist", "Hip", "Knee", "Ankle"] as const;
export type Joint = (typeof JOINT_NAMES)[number];

export function bothSides(joint: Joint): [number, number] {
  return [JOINT[`left${joint}`], JOINT[`right${joint}`]];
}

/** The point between a left joint and its right one, in pixels. */
export function midpoint(landmarks: Landmark[], joint: Joint, size: Size): Point {
  const pair = bothSides(joint).map((index) => landmarks[index]!);
  return {
    x: mean(pair.map(({ x }) => x)) * size.width,
    y: mean(pair.map(({ y }) => y)) * size.height,
  };
}

const TRUNK_AND_LEGS = (["Shoulder", "Hip", "Knee", "Ankle"] as const).flatMap(bothSides);
const LIMBS = JOINT_NAMES.flatMap(bothSides);

/** The joints whose rise and fall make a rep. */
export const MOVING_JOINTS: Record<Discipline, Joint[]> = {
  squat: ["Shoulder", "Hip"],
  deadlift: ["Shoulder", "Hip"],
  bench: ["Elbow", "Wrist"],
  ohp: ["Elbow", "Wrist"],
};

/** Joints that the model makes up, that it may have misplaced, and that it plainly sees. */
export const CLARITY = { guessed: 0.3, doubtful: 0.45, plain: 0.55 };

/** How far a body can differ: its hips in region sides, its size as a ratio, its lean in radians. */
export type Leeway = { distance: number; scale: number; lean: number };

/** The same person in the same place, anywhere in a rep. */
const SAME_STATION: Leeway = { distance: 0.3, scale: 1.7, lean: 1.7 };
/** The same person, barely moved. */
export const SAME_POSTURE: Leeway = { distance: 0.15, scale: 1.5, lean: 0.5 };

/** A bencher's trunk lies still; everyone else's rises and leans. */
export function stationLeeway(discipline: Discipline): Leeway {
  return discipline === "bench" ? SAME_POSTURE : SAME_STATION;
}

export function isWithin(leeway: Leeway, a: Region, b: Region): boolean {
  return (
    regionDistance(a, b) <= leeway.distance &&
    Math.max(a.side / b.side, b.side / a.side) <= leeway.scale &&
    Math.abs(a.angle - b.angle) <= leeway.lean
  );
}

/** Arms count only in the presses: in the other lifts a plate hides them, and no harm is done. */
export function workingClarity({ clarity }: Sighting, discipline: Discipline): number {
  const joints = MOVING_JOINTS[discipline].includes("Wrist") ? LIMBS : TRUNK_AND_LEGS;
  return mean(joints.map((joint) => clarity[joint]!));
}

export function limbClarity({ clarity }: Sighting): number {
  return mean(LIMBS.map((joint) => clarity[joint]!));
}

/** How far apart one joint is in two sightings, in region sides. */
export function jointDistance(a: Sighting, b: Sighting, joint: number, size: Size): number {
  const [from, to] = [a.landmarks[joint]!, b.landmarks[joint]!];
  return Math.hypot((to.x - from.x) * size.width, (to.y - from.y) * size.height) / a.region.side;
}

/** A share above 1 carries the change on past `to`. */
export function blendRegions(from: Region, to: Region, share: number): Region {
  const blend = (key: keyof Region): number => from[key] + (to[key] - from[key]) * share;
  return { x: blend("x"), y: blend("y"), side: blend("side"), angle: blend("angle") };
}
