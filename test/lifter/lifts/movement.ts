import type { Figure, Posture } from "../figure";
import type { FullScript, LifterFault } from "../script";

export type Moment = {
  /** 0 at lockout, about 1 at the bottom. */
  drop: number;
  /** How much of a fault shows, from 0 to 1. */
  shown: (fault: LifterFault) => number;
};

export type Movement = {
  startsAt: "top" | "bottom";
  /** Where a rep that isn't locked out stops. */
  softDrop: number;
  /** The deepest that the body, the chest or the floor allows. */
  maxDepthCm: number;
  posture: (moment: Moment, script: FullScript) => Posture;
  /** How far the figure is past the depth rule. */
  depthM: (figure: Figure) => number;
};

/** Empty hands drift apart on the way down, as hands on a bar cannot. */
export function handDriftM({ drop }: Moment, script: FullScript): number {
  return script.bar ? 0 : 0.22 * drop - 0.08;
}

/** How far one hand trails the other. It is always the right. */
export function handLagM({ shown }: Moment, sign: number): number {
  return sign < 0 ? 0.11 * shown("unevenLockout") : 0;
}
