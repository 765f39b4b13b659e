import type { Discipline } from "@sidejudge/core";
import type { Point3 } from "@sidejudge/core/body";

import type { FullScript } from "./script";
import { axesAt, cross, dot, gap, minus, move, point, towards } from "./space";

const DISTANCE_M = 3.5;

/** The middle of each lift, and the metres around it that must fit in the picture. */
const FRAMING: Record<Discipline, { centre: Point3; wideM: number; tallM: number }> = {
  squat: { centre: point(0, 0.92, 0.1), wideM: 1.4, tallM: 2.3 },
  bench: { centre: point(0, 0.65, -0.48), wideM: 1.75, tallM: 1.7 },
  deadlift: { centre: point(0, 0.88, 0), wideM: 1.4, tallM: 2.3 },
  ohp: { centre: point(0, 1.1, 0), wideM: 1.4, tallM: 2.7 },
};

/** A point of the picture in pixels, its distance, and the size of a metre there. */
type Spot = { x: number; y: number; depthM: number; pxPerM: number };

export type Lens = {
  position: Point3;
  /** Metres from the camera on the picture's axes: right, down and away. */
  seen: (at: Point3) => Point3;
  project: (at: Point3) => Spot;
};

/** A pinhole camera that looks at the middle of the lift. */
export function lensFor({ discipline, yawDeg, cameraHeightM, width, height }: FullScript): Lens {
  const { centre, wideM, tallM } = FRAMING[discipline];
  const { left: right, ahead: outward } = axesAt(0, yawDeg);
  const position = { ...move(centre, outward, DISTANCE_M), y: cameraHeightM };
  const away = towards(position, centre);
  const down = cross(away, right);
  const focalPx = gap(position, centre) * Math.min(width / wideM, height / tallM);

  function seen(at: Point3): Point3 {
    const ray = minus(at, position);
    return point(dot(ray, right), dot(ray, down), dot(ray, away));
  }

  function project(at: Point3): Spot {
    const { x, y, z } = seen(at);
    const pxPerM = focalPx / z;
    return { x: width / 2 + x * pxPerM, y: height / 2 + y * pxPerM, depthM: z, pxPerM };
  }

  return { position, seen, project };
}
