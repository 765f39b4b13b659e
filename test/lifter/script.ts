import type { Discipline } from "@sidejudge/core";

import { cos } from "./space";

/** The faults that the figure can show in each lift. */
export const LIFTER_FAULTS = {
  squat: ["missed", "barSinks", "barDrift", "kneesCave", "hipShift", "hipsRiseFirst", "heelsLift"],
  bench: ["missed", "barSinks", "barDrift", "unevenLockout", "hipsLift", "elbowFlare"],
  deadlift: [
    "missed",
    "barSinks",
    "barDrift",
    "kneesCave",
    "hipsRiseFirst",
    "hitch",
    "leanBack",
    "unevenLockout",
  ],
  ohp: ["missed", "barSinks", "barDrift", "leanBack", "legDrive", "seated", "unevenLockout"],
} as const satisfies Record<Discipline, readonly string[]>;
export type LifterFault = (typeof LIFTER_FAULTS)[Discipline][number];

export type RepScript = {
  /**
   * How far the bottom is past the rule (positive) or short of it: hip crease below the top of the
   * knee (10 by default), bar below the chin (5), bar on the chest or the floor (0, also the most).
   */
  depthCm?: number;
  /** False stops the rep with plainly bent knees, hips or elbows. */
  lockout?: boolean;
  descentS?: number;
  /** The wait at the bottom. */
  pauseS?: number;
  ascentS?: number;
  /** The wait at the top. */
  holdS?: number;
  /** `seated` lasts for the whole set. A missed squat or bench press stays down, so put it last. */
  faults?: readonly LifterFault[];
};

const VIEW_YAW_DEG = { front: 0, diagonal: 45, side: 90, rear: 180 };
type LifterView = keyof typeof VIEW_YAW_DEG;

export type LifterScript = {
  discipline: Discipline;
  /** A number stands for that many clean reps. */
  reps: number | readonly RepScript[];
  /** A name, or degrees from the front towards the lifter's left. */
  view?: LifterView | number;
  cameraHeightM?: number;
  /** The deadlift's stance. */
  sumo?: boolean;
  /** False leaves the hands empty and the arms swinging. */
  bar?: boolean;
  stillBeforeS?: number;
  stillAfterS?: number;
  /** When someone walking across the picture passes behind the lifter. */
  passerByAtS?: number | null;
  /** When the room turns darker, from one frame to the next. */
  lightChangeAtS?: number | null;
  /** From the side the near plates are see-through, unless this is set. */
  plateOverHead?: boolean;
  /** Chooses the colours of lifter and gym; any whole number from 0. */
  look?: number;
  width?: number;
  height?: number;
  fps?: number;
};

export type FullRep = Required<RepScript>;
export type FullScript = Required<Omit<LifterScript, "reps" | "view">> & {
  reps: FullRep[];
  yawDeg: number;
};

const CLEAN_DEPTH_CM: Record<Discipline, number> = { squat: 10, bench: 0, deadlift: 0, ohp: 5 };

function completeRep(discipline: Discipline, rep: RepScript): FullRep {
  const { depthCm = CLEAN_DEPTH_CM[discipline], lockout = true, faults = [] } = rep;
  const { descentS = 1.1, pauseS = 0.2, ascentS = 1.1, holdS = 0.7 } = rep;
  const known: readonly LifterFault[] = LIFTER_FAULTS[discipline];
  const unknown = faults.find((fault) => !known.includes(fault));
  if (unknown) throw new Error(`The drawn ${discipline} has no fault "${unknown}".`);
  return { depthCm, lockout, descentS, pauseS, ascentS, holdS, faults };
}

/** The pose model finds someone who lies end-on to the camera only from well above. */
function usualCameraHeightM(discipline: Discipline, yawDeg: number): number {
  return discipline === "bench" ? 1.3 + 1.1 * cos(yawDeg) ** 4 : 0.9;
}

export function completeScript(script: LifterScript): FullScript {
  const { discipline, reps, view = "side" } = script;
  const yawDeg = typeof view === "number" ? view : VIEW_YAW_DEG[view];
  const listed = typeof reps === "number" ? Array.from({ length: reps }, () => ({})) : reps;
  return {
    discipline,
    reps: listed.map((rep) => completeRep(discipline, rep)),
    yawDeg,
    cameraHeightM: script.cameraHeightM ?? usualCameraHeightM(discipline, yawDeg),
    sumo: script.sumo ?? false,
    bar: script.bar ?? true,
    stillBeforeS: script.stillBeforeS ?? 1,
    stillAfterS: script.stillAfterS ?? 0.5,
    passerByAtS: script.passerByAtS ?? null,
    lightChangeAtS: script.lightChangeAtS ?? null,
    plateOverHead: script.plateOverHead ?? false,
    look: script.look ?? 0,
    width: script.width ?? 360,
    height: script.height ?? 640,
    fps: script.fps ?? 30,
  };
}
