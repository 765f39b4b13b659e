import type { Key } from "./curve";
import { figureOf } from "./figure";
import type { Movement } from "./lifts/movement";
import type { FullRep, FullScript, LifterFault } from "./script";
import { solveRising } from "./space";

/** A rep as performed: `depthCm` is capped at what the lift allows, and a miss has no lockout. */
export type TrueRep = FullRep & {
  startS: number;
  descentStartS: number;
  /** The last moment at the bottom. */
  ascentStartS: number;
  ascentEndS: number;
  endS: number;
};

const FULL_AT_BOTTOM: readonly LifterFault[] = ["heelsLift", "elbowFlare", "seated"];
const MAX_DROP = 1.2;
const DIP_S = 0.35;

export function timeRep(movement: Movement, rep: FullRep, startS: number): TrueRep {
  const downFirst = movement.startsAt === "top";
  const dipS = rep.faults.includes("legDrive") ? DIP_S : 0;
  const ascentStartS = startS + (downFirst ? rep.descentS : 0) + rep.pauseS + dipS;
  const ascentEndS = ascentStartS + rep.ascentS;
  const heldS = ascentEndS + rep.holdS;
  return {
    ...rep,
    depthCm: Math.min(rep.depthCm, movement.maxDepthCm),
    lockout: rep.lockout && !rep.faults.includes("missed"),
    startS,
    descentStartS: downFirst ? startS : heldS,
    ascentStartS,
    ascentEndS,
    endS: downFirst ? heldS : heldS + rep.descentS,
  };
}

/** The drop at which the figure is exactly as deep as the rep asks. */
export function bottomDrop(movement: Movement, script: FullScript, rep: TrueRep): number {
  const shown = (fault: LifterFault): number =>
    Number(rep.faults.includes(fault) && FULL_AT_BOTTOM.includes(fault));
  const pastM = (drop: number): number =>
    movement.depthM(figureOf(movement.posture({ drop, shown }, script))) - rep.depthCm / 100;
  return solveRising(pastM, 0, MAX_DROP);
}

function intoAscent(rep: TrueRep, share: number): number {
  return rep.ascentStartS + share * rep.ascentS;
}

/** The drop from leaving the bottom to the end of the wait at the top. */
export function ascentKeys(movement: Movement, rep: TrueRep, bottom: number): Key[] {
  const key = (share: number, drop: number): Key => [intoAscent(rep, share), drop];
  const ending = (drop: number): Key[] => [key(1, drop), [rep.ascentEndS + rep.holdS, drop]];
  const start = key(0, bottom);
  const top = ending(rep.lockout ? 0 : movement.softDrop);
  if (rep.faults.includes("missed")) return [start, key(0.5, 0.55 * bottom), ...ending(bottom)];
  if (rep.faults.includes("barSinks"))
    return [start, key(0.35, 0.45 * bottom), key(0.6, 0.65 * bottom), ...top];
  if (rep.faults.includes("hitch")) return [start, key(0.4, 0.22), key(0.7, 0.2), ...top];
  return [start, ...top];
}

/** How much of a fault shows through its rep. */
export function faultKeys(fault: LifterFault, rep: TrueRep): Key[] {
  const key = (share: number, shown: number): Key => [intoAscent(rep, share), shown];
  switch (fault) {
    case "seated":
      return [[0, 1]];
    case "heelsLift":
    case "elbowFlare":
      return [
        [rep.startS + 0.3 * rep.descentS, 0],
        [rep.startS + rep.descentS, 1],
        key(0.4, 1),
        key(0.9, 0),
      ];
    case "legDrive":
      return [[rep.ascentStartS - DIP_S, 0], key(0, 1), key(0.25, 0)];
    case "hitch":
      return [key(0.4, 0), key(0.65, 1), key(0.9, 0)];
    case "leanBack":
      return [key(0.1, 0), key(0.7, 1), [rep.descentStartS, 1], [rep.endS - rep.descentS / 2, 0]];
    case "unevenLockout":
      return [key(0.1, 0), key(0.7, 1), key(1, 1), [rep.ascentEndS + rep.holdS / 2, 0]];
    case "hipsRiseFirst":
      return [key(0, 0), key(0.45, 1), key(1, 0)];
    default:
      return [key(0, 0), key(0.3, 1), key(0.55, 1), key(0.95, 0)];
  }
}
