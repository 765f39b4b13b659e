import type { Landmark, Point3, PoseFrame, PoseTrack } from "@sidejudge/core/body";

import { BODY, type Figure, type Side, type Sign } from "./figure";
import { lensFor } from "./lens";
import { lifterTimeline, perform } from "./performance";
import { completeScript, type LifterScript } from "./script";
import { between, minus, move, on } from "./space";

/** The figure's 33 points, in BlazePose's order. */
function jointsOf({ head, trunk, left, right }: Figure): Point3[] {
  const pair = (pick: (side: Side, sign: Sign) => Point3): Point3[] => [
    pick(left, 1),
    pick(right, -1),
  ];
  const eye = (sign: Sign): Point3[] =>
    [0.018, 0.032, 0.046].map((out) => on(head, sign * out, 0.01, 0.085));
  return [
    on(head, 0, -0.025, 0.115),
    ...eye(1),
    ...eye(-1),
    ...pair((_, sign) => on(head, sign * 0.078, -0.005, -0.005)),
    ...pair((_, sign) => on(head, sign * 0.025, -0.063, 0.085)),
    ...pair((side) => side.shoulder),
    ...pair((side) => side.elbow),
    ...pair((side) => side.wrist),
    ...pair((side, sign) => move(side.grip, trunk.left, sign * 0.03)),
    ...pair((side, sign) => move(side.grip, trunk.left, sign * -0.025)),
    ...pair((side, sign) => move(between(side.wrist, side.grip, 0.6), trunk.left, sign * -0.035)),
    ...pair((side) => side.hip),
    ...pair((side) => side.knee),
    ...pair((side) => side.ankle),
    ...pair((side) => on(side.foot, 0, 0.025, -0.055)),
    ...pair((side) => on(side.foot, 0, 0.015, BODY.foot)),
  ];
}

/** The true landmarks of every frame of the script's video. No model is involved. */
export function lifterTrack(script: LifterScript): PoseTrack {
  const full = completeScript(script);
  const { width, height } = full;
  const lens = lensFor(full);
  const figureAt = perform(full);

  function frameAt(tS: number): PoseFrame {
    const figure = figureAt(tS);
    const joints = jointsOf(figure);
    const hips = lens.project(figure.trunk.origin);
    const landmarks = joints.map(lens.project).map(({ x, y, depthM }): Landmark => {
      const inFrame = x >= 0 && x <= width && y >= 0 && y <= height;
      const z = ((depthM - hips.depthM) * hips.pxPerM) / width;
      return { x: x / width, y: y / height, z, visibility: inFrame ? 0.99 : 0.1 };
    });
    const centre = lens.seen(figure.trunk.origin);
    const world = joints.map((joint) => minus(lens.seen(joint), centre));
    return { tMs: Math.round(tS * 1000), landmarks, world };
  }

  return { width, height, frames: lifterTimeline(script).frameTimesS.map(frameAt) };
}
