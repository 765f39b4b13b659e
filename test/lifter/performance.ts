import type { Discipline } from "@sidejudge/core";

import { type Key, valueAt } from "./curve";
import { type Figure, figureOf } from "./figure";
import { BENCH } from "./lifts/bench";
import { DEADLIFT } from "./lifts/deadlift";
import type { Movement } from "./lifts/movement";
import { OVERHEAD_PRESS } from "./lifts/overhead-press";
import { SQUAT } from "./lifts/squat";
import { ascentKeys, bottomDrop, faultKeys, timeRep, type TrueRep } from "./rep-plan";
import { completeScript, type FullScript, type LifterFault, type LifterScript } from "./script";

const MOVEMENTS: Record<Discipline, Movement> = {
  squat: SQUAT,
  bench: BENCH,
  deadlift: DEADLIFT,
  ohp: OVERHEAD_PRESS,
};

type Timeline = { durationS: number; frameTimesS: number[]; reps: TrueRep[] };

function timelineOf(script: FullScript): Timeline {
  const reps: TrueRep[] = [];
  const nowS = (): number => reps.at(-1)?.endS ?? script.stillBeforeS;
  for (const rep of script.reps) reps.push(timeRep(MOVEMENTS[script.discipline], rep, nowS()));
  const durationS = nowS() + script.stillAfterS;
  const length = Math.round(durationS * script.fps);
  return { durationS, frameTimesS: Array.from({ length }, (_, index) => index / script.fps), reps };
}

/** What truly happens in a script, and when. */
export function lifterTimeline(script: LifterScript): Timeline {
  return timelineOf(completeScript(script));
}

function dropKeys(movement: Movement, script: FullScript, reps: TrueRep[]): Key[] {
  const keys = reps.flatMap((rep): Key[] => {
    const bottom = bottomDrop(movement, script, rep);
    const ascent = ascentKeys(movement, rep, bottom);
    if (movement.startsAt === "top") return [[rep.startS + rep.descentS, bottom], ...ascent];
    // Each descent ends where the next rep starts, so only the last needs a key of its own.
    const lowered: Key[] = rep === reps.at(-1) ? [[rep.endS, bottom]] : [];
    return [[rep.startS, bottom], ...ascent, ...lowered];
  });
  return movement.startsAt === "top" ? [[script.stillBeforeS, 0], ...keys] : keys;
}

/** Gives the figure at any time of the script. */
export function perform(script: FullScript): (tS: number) => Figure {
  const movement = MOVEMENTS[script.discipline];
  const { reps } = timelineOf(script);
  const drops = dropKeys(movement, script, reps);
  return (tS) => {
    const shown = (fault: LifterFault): number => {
      const faulty = reps.filter((rep) => rep.faults.includes(fault));
      return Math.max(0, ...faulty.map((rep) => valueAt(faultKeys(fault, rep), tS)));
    };
    return figureOf(movement.posture({ drop: valueAt(drops, tS), shown }, script));
  };
}
