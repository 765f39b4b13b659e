import type { PixelImage } from "@sidejudge/pose";

import type { Figure } from "../figure";
import { lensFor } from "../lens";
import { passerBy } from "../passer-by";
import { perform } from "../performance";
import { completeScript, type FullScript, type LifterScript } from "../script";
import { barbellSolids, benchSolids } from "./equipment";
import { lookNumbered } from "./looks";
import { personSolids } from "./person";
import { createLayer, layOver, shadeSolids } from "./raster";
import { drawRoom } from "./room";
import type { Solid } from "./solid";

const DIMMED_TO = 0.65;

function solidsAt(script: FullScript, lifter: Figure, tS: number): Solid[] {
  const { discipline, reps, look, passerByAtS, yawDeg } = script;
  const solids = personSolids(lifter, lookNumbered(look));
  if (script.bar) solids.push(...barbellSolids(lifter, script));
  if (discipline === "bench" || reps.some((rep) => rep.faults.includes("seated"))) {
    solids.push(...benchSolids());
  }
  if (passerByAtS !== null) {
    solids.push(...personSolids(passerBy(yawDeg, tS - passerByAtS), lookNumbered(look + 1)));
  }
  return solids;
}

/** Gives the script's picture at any time. The room is drawn once for all of them. */
export function filmLifter(script: LifterScript): (tS: number) => PixelImage {
  const full = completeScript(script);
  const { width, height, lightChangeAtS } = full;
  const figureAt = perform(full);
  const room = drawRoom(full);
  const layer = createLayer(width, height);
  const lens = lensFor({ ...full, width: layer.width, height: layer.height });
  let shadedPose = "";

  return (tS) => {
    const solids = solidsAt(full, figureAt(tS), tS);
    // The lifter stands still for much of a set, and shading is the slow step.
    const pose = JSON.stringify(solids.map(({ part }) => part));
    if (pose !== shadedPose) shadeSolids(layer, solids, lens);
    shadedPose = pose;
    const lit = layOver(layer, room);
    const dimmed = lightChangeAtS !== null && tS >= lightChangeAtS;
    const data = dimmed ? lit.map((value, at) => (at % 4 < 3 ? value * DIMMED_TO : value)) : lit;
    return { data, width, height, bytesPerRow: 4 * width, format: "rgba" };
  };
}

export function lifterFrame(script: LifterScript, tS: number): PixelImage {
  return filmLifter(script)(tS);
}
