import { barCentre, type Figure } from "../figure";
import { BENCH_TOP_M } from "../lifts/bench";
import { PLATE_RADIUS_M } from "../lifts/deadlift";
import type { FullScript } from "../script";
import { partAlong, point, sin } from "../space";
import type { Colour } from "./looks";
import { cylinder, type Solid } from "./solid";

const STEEL = 0xc4c8ce;
const LEFTWARD = point(1, 0, 0);

function platePaint(face: Colour, groove: Colour): Solid["paint"] {
  return ({ x, z }) => {
    const radius = Math.sqrt(x * x + z * z);
    if (radius < 0.05) return STEEL;
    return Math.abs(radius - 0.19) < 0.006 || radius < 0.06 ? groove : face;
  };
}

export function barbellSolids(figure: Figure, script: FullScript): Solid[] {
  return [figure.left, figure.right].flatMap(({ grip }) => {
    const part = partAlong(barCentre(figure), grip, point(0, 0, 1));
    const hidesLifter = part.up.x * sin(script.yawDeg) > sin(55);
    const seeThrough = hidesLifter && !script.plateOverHead;
    return [
      { part, rings: cylinder(0, 0.68, 0.014), paint: () => STEEL },
      { part, seeThrough, rings: cylinder(0.66, 1, 0.025), paint: () => STEEL },
      {
        part,
        seeThrough,
        rings: cylinder(0.7, 0.74, PLATE_RADIUS_M),
        paint: platePaint(0xd23a34, 0x962622),
      },
      {
        part,
        seeThrough,
        rings: cylinder(0.745, 0.78, PLATE_RADIUS_M),
        paint: platePaint(0x3470d4, 0x234c94),
      },
      { part, seeThrough, rings: cylinder(0.785, 0.83, 0.042), paint: () => 0x3a3c44 },
    ];
  });
}

/** A flat bench behind the lifter's feet, to lie or sit on. */
export function benchSolids(): Solid[] {
  const padY = BENCH_TOP_M - 0.035;
  const pad = partAlong(point(0, padY, -0.24), point(0, padY, -1), LEFTWARD);
  const legs = [-0.38, -1.14].flatMap((z) => {
    const part = partAlong(point(0, 0, z), point(0, 1, z), LEFTWARD);
    const shapes = [cylinder(0, padY, 0.03), cylinder(0, 0.04, 0.2, 0.035)];
    return shapes.map((rings) => ({ part, rings, boxy: true, paint: () => 0x8b9099 }));
  });
  return [
    { part: pad, rings: cylinder(0, 1.04, 0.15, 0.035), boxy: true, paint: () => 0x2b2c33 },
    ...legs,
  ];
}
