import type { Point3 } from "@sidejudge/core/body";

import { on, type Part } from "../space";
import type { Colour, Look } from "./looks";
import { ellipsoid, type Ring, softened, type Solid } from "./solid";

const SKULL = softened([
  [-0.118, 0, 0, 0.055],
  [-0.113, 0.036, 0.04, 0.048],
  [-0.07, 0.066, 0.08, 0.016],
  [-0.01, 0.077, 0.098, -0.003],
  [0.055, 0.082, 0.104, -0.003],
  [0.108, 0.064, 0.09, 0],
  [0.126, 0, 0, 0],
]);
const NOSE = softened([
  [-0.042, 0, 0, 0],
  [-0.036, 0.021, 0.028, 0.004],
  [0.015, 0.008, 0.01, 0],
  [0.025, 0, 0, 0],
]);
const EAR = ellipsoid(0.01, 0.028, 0.017);
const BUN = ellipsoid(0.042, 0.042, 0.045);

function featureAt({ x, y }: Point3, look: Look): Colour {
  const within = (out: number, up: number, halfWidth: number, halfHeight: number): boolean =>
    ((Math.abs(x) - out) / halfWidth) ** 2 + ((y - up) / halfHeight) ** 2 < 1;
  if (within(0.033, 0.01, 0.0075, 0.0075)) return 0x241812;
  if (within(0.034, 0.009, 0.016, 0.0065)) return 0xf5f0ea;
  if (within(0.035, 0.012, 0.018, 0.007) || within(0.036, 0.031, 0.022, 0.0045)) return look.hair;
  return within(0, -0.063, 0.025, 0.007) ? 0x9c4a42 : look.skin;
}

/** Low at the nape, over the ears, high on the forehead. */
function hairlineM(ahead: number): number {
  if (ahead < -0.015) return Math.max(-0.06, 0.02 + 2.5 * (ahead + 0.015));
  return Math.min(0.068, Math.max(0.02, 1.3 * ahead - 0.01));
}

export function headSolids(head: Part, look: Look): Solid[] {
  function paint(at: Point3): Colour {
    if (at.y > hairlineM(at.z)) return look.hair;
    return at.z > 0.04 ? featureAt(at, look) : look.skin;
  }
  function feature(rings: Ring[], origin: Point3, colour: Colour): Solid {
    return { part: { ...head, origin }, rings, paint: () => colour };
  }
  return [
    { part: head, rings: SKULL, paint },
    feature(NOSE, on(head, 0, 0, 0.09), look.skin),
    ...[0.076, -0.076].map((left) => feature(EAR, on(head, left, -0.005, -0.005), look.skin)),
    ...(look.bun ? [feature(BUN, on(head, 0, 0.085, -0.105), look.hair)] : []),
  ];
}
