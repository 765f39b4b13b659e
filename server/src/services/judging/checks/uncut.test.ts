import { mkdtemp } from "node:fs/promises";
import path from "node:path";

import { expect, test } from "vitest";

import { uncutCondition } from "./uncut";
import {
  type LifterScript,
  lifterTimeline,
  lifterTrack,
  lifterVideo,
} from "../../../../../test/lifter";
import {
  cuttingOut,
  dropping,
  editVideo,
  STUTTERING,
} from "../../../../../test/services/edit-video";
import { dirForFile } from "../../../../../test/services/temporary-dir";
import { openMiniatures, unpackVideo } from "../../video";

const dir = dirForFile();

const SINGLE: LifterScript = { discipline: "squat", reps: 1 };
const BUSY_TRIPLE: LifterScript = {
  discipline: "squat",
  reps: 3,
  passerByAtS: 5.2,
  lightChangeAtS: 8.3,
};
const { startS, ascentStartS } = lifterTimeline(SINGLE).reps[0]!;
const [, second, third] = lifterTimeline(BUSY_TRIPLE).reps;

async function check(script: LifterScript, options: string) {
  const folder = await mkdtemp(path.join(dir, "frames-"));
  const track = lifterTrack(script);
  await unpackVideo(await editVideo(dir, await lifterVideo(script), options), track, folder, {});
  return uncutCondition(await openMiniatures(folder), track.frames);
}

test.each([
  ["a passer-by and a change of light", BUSY_TRIPLE, "-c copy"],
  ["a hand-held camera", SINGLE, "-vf crop=320:580:20+20*sin(5*t):30+25*sin(7*t)"],
  ["a jolt of the camera", SINGLE, `-vf crop=340:620:0:'2*gte(t,${ascentStartS + 0.05})'`],
  ["a recorder that loses a tenth of a second", SINGLE, cuttingOut(startS + 0.5, startS + 0.6)],
  ["a stuttering recorder", SINGLE, STUTTERING],
  ["frames dropped in mid-descent", SINGLE, dropping(startS + 0.3, startS + 0.9)],
  ["a frame held in mid-descent", SINGLE, `${dropping(startS + 0.3, startS + 0.9)},fps=30`],
  ["a camera that starts black", SINGLE, "-vf drawbox=c=black:t=fill:enable='lt(t,0.3)'"],
])("%s is no cut", async (_, script, options) => {
  expect(await check(script, options)).toMatchObject({ met: true });
});

test.each([
  ["a change of scene", SINGLE, "-vf vflip=enable='gte(t,3)'", 3],
  [
    "a dissolve",
    SINGLE,
    "-filter_complex split[a][b];[b]vflip[c];[a][c]xfade=duration=0.4:offset=3.5,format=yuv420p",
    3.7,
  ],
  ["a jump to the bottom", SINGLE, cuttingOut(startS + 0.2, ascentStartS), startS + 0.2],
  [
    "a rep removed from its bottom on",
    BUSY_TRIPLE,
    cuttingOut(second!.ascentStartS, third!.startS - 0.2),
    second!.ascentStartS,
  ],
  [
    "a rep removed without closing the gap",
    BUSY_TRIPLE,
    dropping(second!.startS, third!.startS),
    third!.startS,
  ],
])("%s is a cut, and its time is told", async (_, script, options, atS) => {
  const { met, detail } = await check(script, options);
  expect(met).toBe(false);
  expect(Number(/cut at ([\d.]+) s/.exec(detail)?.[1])).toBeCloseTo(atS, 0);
});
