import type { Point3 } from "@sidejudge/core/body";

import { BODY, type Figure, type Side } from "../figure";
import { on, partAlong } from "../space";
import { headSolids } from "./head";
import type { Colour, Look } from "./looks";
import { ellipsoid, softened, type Solid } from "./solid";

const KIT_BLACK = 0x26262c;

const TORSO = softened([
  [-0.11, 0, 0, -0.02],
  [-0.09, 0.13, 0.09, -0.025],
  [0.01, 0.18, 0.125, -0.02],
  [0.17, 0.143, 0.1, 0.005],
  [0.3, 0.165, 0.118, 0.012],
  [0.4, 0.19, 0.13, 0.018],
  [0.51, 0.19, 0.085, -0.003],
  [0.56, 0.09, 0.058, -0.01],
  [0.59, 0, 0, -0.01],
]);
const NECK = softened([
  [0, 0.065, 0.06, 0],
  [0.08, 0.052, 0.054, 0],
  [0.17, 0.052, 0.054, 0],
]);
// From the knee. The bulk hangs behind the bone, so the front edge stays 6 to 7 cm from it.
const THIGH = softened([
  [-0.058, 0, 0, 0],
  [-0.04, 0.052, 0.052, 0],
  [0.04, 0.063, 0.064, -0.002],
  [0.2, 0.086, 0.092, -0.014],
  [0.38, 0.094, 0.096, -0.03],
  [0.5, 0.08, 0.085, -0.025],
  [0.54, 0, 0, -0.01],
]);
const SHIN = softened([
  [-0.04, 0, 0, 0],
  [-0.02, 0.036, 0.04, 0],
  [0.08, 0.033, 0.037, 0],
  [0.27, 0.062, 0.068, -0.016],
  [0.38, 0.054, 0.056, 0],
  [0.455, 0.056, 0.056, 0],
  [0.478, 0, 0, 0],
]);
// From the heel to the toes, with `ahead` pointing at the floor.
const SHOE = softened([
  [-0.075, 0, 0, -0.04],
  [-0.068, 0.036, 0.048, -0.048],
  [0.03, 0.042, 0.05, -0.05],
  [0.11, 0.05, 0.028, -0.028],
  [0.19, 0.036, 0.02, -0.02],
  [0.205, 0, 0, -0.016],
]);
const UPPER_ARM = softened([
  [-0.042, 0, 0, 0],
  [-0.028, 0.04, 0.04, 0],
  [0.04, 0.043, 0.044, 0],
  [0.13, 0.052, 0.059, 0],
  [0.21, 0.052, 0.055, 0],
  [0.29, 0.067, 0.068, 0],
  [0.345, 0.05, 0.052, 0],
  [0.36, 0, 0, 0],
]);
const FOREARM = softened([
  [-0.04, 0.03, 0.024, 0],
  [0.03, 0.029, 0.026, 0],
  [0.18, 0.048, 0.047, 0],
  [0.285, 0.04, 0.04, 0],
  [0.302, 0, 0, 0],
]);
const FIST = ellipsoid(0.044, 0.052, 0.036);

function paintTorso({ x, y, z }: Point3, look: Look): Colour {
  const out = Math.abs(x);
  if (y > 0.125 && y < 0.215)
    return z > 0 && out < 0.03 && Math.abs(y - 0.17) < 0.028 ? 0xc9ccd2 : KIT_BLACK;
  const neckline = (out / 0.085) ** 2 + ((y - 0.57) / (z > 0 ? 0.15 : 0.1)) ** 2;
  const armhole = ((out - 0.21) / 0.075) ** 2 + ((y - 0.5) / 0.16) ** 2;
  const opening = Math.min(neckline, armhole);
  if (opening < 1) return look.skin;
  return opening < 1.2 ? look.trim : look.singlet;
}

/** Paints a limb in bands, each up to a height along it. */
function banded(bands: [upTo: number, colour: Colour][], rest: Colour): Solid["paint"] {
  return ({ y }) => bands.find(([upTo]) => y < upTo)?.[1] ?? rest;
}

function limbSolids(side: Side, left: Point3, { skin, singlet, trim, shoes }: Look): Solid[] {
  const { hip, knee, ankle, foot, shoulder, elbow, wrist, grip } = side;
  const forearm = partAlong(wrist, elbow, left);
  const shoe = partAlong(foot.origin, on(foot, 0, 0, 1), foot.left);
  return [
    {
      part: partAlong(knee, hip, left),
      rings: THIGH,
      paint: banded(
        [
          [0.07, KIT_BLACK],
          [0.23, skin],
          [0.245, trim],
        ],
        singlet,
      ),
    },
    {
      part: partAlong(ankle, knee, left),
      rings: SHIN,
      paint: banded(
        [
          [0.09, 0xe8e8e4],
          [0.34, skin],
        ],
        KIT_BLACK,
      ),
    },
    { part: shoe, rings: SHOE, boxy: true, paint: ({ z }) => (z > -0.018 ? KIT_BLACK : shoes) },
    { part: partAlong(elbow, shoulder, left), rings: UPPER_ARM, paint: () => skin },
    { part: forearm, rings: FOREARM, paint: () => skin },
    { part: { ...forearm, origin: grip }, rings: FIST, paint: () => skin },
  ];
}

export function personSolids({ trunk, head, left, right }: Figure, look: Look): Solid[] {
  const neck = partAlong(on(trunk, 0, BODY.torso, 0), on(head, 0, 0, -0.015), trunk.left);
  return [
    { part: trunk, rings: TORSO, paint: (at) => paintTorso(at, look) },
    { part: neck, rings: NECK, paint: () => look.skin },
    ...headSolids(head, look),
    ...[left, right].flatMap((side) => limbSolids(side, trunk.left, look)),
  ];
}
