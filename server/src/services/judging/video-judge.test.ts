import { randomUUID } from "node:crypto";
import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import * as liteRt from "@litertjs/core";
import { JOINT, type PoseFrame, type Verdict } from "@sidejudge/core";
import { startLiveTracker, trackFrame } from "@sidejudge/pose";
import { compileModel } from "@sidejudge/pose/litert";
import { afterAll, describe, expect, test } from "vitest";

import { createVideoJudge, type JudgeRequest } from ".";
import { loadPoseModels } from "./pose-runtime";
import { inProject } from "../../../../dev/paths";
import { MAX_PHASE_ERROR_S, phaseErrorsS } from "../../../../test/judging/timed-set";
import {
  lifterFrame,
  type LifterScript,
  lifterTimeline,
  lifterTrack,
  lifterVideo,
} from "../../../../test/lifter";
import {
  cuttingOut,
  dropping,
  editVideo,
  storeTurned,
  STUTTERING,
  turning,
} from "../../../../test/services/edit-video";
import { dirForFile } from "../../../../test/services/temporary-dir";
import { HAS_SHARED_MATERIAL, sharedClip } from "../../../../test/shared-material";
import { BadMediaError } from "../video";

const dir = dirForFile();
const videoJudge = createVideoJudge({ threads: 1 });
afterAll(() => videoJudge.close());

const SINGLE: LifterScript = { discipline: "squat", reps: 1 };
const { startS, ascentStartS } = lifterTimeline(SINGLE).reps[0]!;
const GOOD_REP = { depth: "pass", lockout: "pass" };

const judge = (videoPath: string, more?: Partial<JudgeRequest>) =>
  videoJudge.judge({ videoPath, discipline: "squat", ...more });
const edited = async (options: string) => editVideo(dir, await lifterVideo(SINGLE), options);
const unmet = ({ conditions }: Verdict) => conditions.filter(({ met }) => !met).map(({ id }) => id);

async function sending(frames: unknown) {
  const landmarksPath = path.join(dir, randomUUID());
  await writeFile(landmarksPath, JSON.stringify(frames));
  return { landmarksPath };
}

/** The worst of honest tracks: a lighter model, at uneven gaps, on a clock that is off. */
async function trackedLive(script: LifterScript, gapsS: number[], offsetMs: number) {
  const lite = await readFile(inProject("node_modules/@mediapipe/pose/pose_landmark_lite.tflite"));
  const models = { ...(await loadPoseModels()), landmarker: await compileModel(liteRt, lite) };
  const tracker = startLiveTracker(script.discipline);
  const frames: (PoseFrame | null)[] = [];
  for (
    let tS = 0;
    tS < lifterTimeline(script).durationS;
    tS += gapsS[frames.length % gapsS.length]!
  ) {
    frames.push(await trackFrame(tracker, models, lifterFrame(script, tS), tS * 1000 + offsetMs));
  }
  return frames.filter((frame) => frame !== null);
}

test("judges a good squat, and reports its progress", async () => {
  const shares: number[] = [];
  const judgement = await judge(await lifterVideo(SINGLE), {
    onProgress: (share) => shares.push(share),
  });
  expect(judgement).toMatchObject({
    verdict: { verified: true, score: 100, reps: [GOOD_REP] },
    track: { width: 360, height: 640 },
    durationS: expect.closeTo(lifterTimeline(SINGLE).durationS, 0),
  });
  expect(shares).toEqual(shares.toSorted((a, b) => a - b));
  expect(shares.at(-1)).toBeGreaterThan(0.8);
});

test("times a paused bench press, though the model loses a hand at the chest", async () => {
  const reps = [{ descentS: 1.6, pauseS: 0.5, ascentS: 1.5 }];
  const video = await lifterVideo({ discipline: "bench", view: "diagonal", reps, fps: 15 });
  for (const stored of [video, await editVideo(dir, video, turning(1))]) {
    const { verdict } = await judge(stored, { discipline: "bench" });
    const errorsS = phaseErrorsS("bench", verdict.reps, reps);
    expect(Math.max(...errorsS)).toBeLessThanOrEqual(MAX_PHASE_ERROR_S);
  }
});

describe("which way up a video is stored changes nothing", () => {
  test.each([
    ["turned 90°", async () => storeTurned(dir, await lifterVideo(SINGLE), 1)],
    ["turned 180°", async () => storeTurned(dir, await lifterVideo(SINGLE), 2)],
    ["turned 270°", async () => storeTurned(dir, await lifterVideo(SINGLE), 3)],
    ["mirrored", () => edited("-vf hflip")],
    ["upside down, and not marked so", () => edited(turning(2))],
  ])("%s", async (_, store) => {
    const { verdict } = await judge(await store());
    expect(verdict).toMatchObject({ verified: true, score: 100, reps: [GOOD_REP] });
  });

  test("on its side and not marked so, the track still lies over the video", async () => {
    const { verdict, track } = await judge(await edited(turning(1)));
    expect(verdict).toMatchObject({ verified: true, reps: [GOOD_REP] });
    const { x, y } = lifterTrack(SINGLE).frames[0]!.landmarks[JOINT.leftAnkle]!;
    expect(track.frames[0]!.landmarks[JOINT.leftAnkle]).toMatchObject({
      x: expect.closeTo(1 - y, 1),
      y: expect.closeTo(x, 1),
    });
  });
});

describe("in a real gym", () => {
  test("frames dropped over the bottom leave depth unclear", async () => {
    const { verdict } = await judge(await edited(dropping(startS + 0.55, ascentStartS + 0.55)));
    expect(verdict.reps).toMatchObject([{ depth: "unclear", lockout: "pass" }]);
    expect(unmet(verdict)).toEqual(["depth"]);
  });

  test("someone who walks past a triple is not followed", async () => {
    const script = { ...SINGLE, reps: 3, passerByAtS: 5.2, lightChangeAtS: 8.3 };
    const { verdict } = await judge(await lifterVideo(script));
    expect(verdict).toMatchObject({ verified: true, reps: [GOOD_REP, GOOD_REP, GOOD_REP] });
  });

  test("a plate over the head costs no points", async () => {
    const { verdict } = await judge(await lifterVideo({ ...SINGLE, plateOverHead: true }));
    expect(verdict).toMatchObject({ score: 100, reps: [{}] });
  });

  test("someone who only stands in the middle is not taken for the lifter beside them", async () => {
    const graph =
      "split[a][b];[a]pad=1040:640:680[lifts];[b]trim=end_frame=1[stands];[lifts][stands]overlay=x=320";
    const { verdict } = await judge(await edited(`-filter_complex ${graph}`));
    expect(verdict.reps).toMatchObject([GOOD_REP]);
  });

  test("an empty picture scores 0, with the reason", async () => {
    const { verdict } = await judge(await edited("-vf drawbox=c=gray:t=fill -frames:v 1"));
    expect(verdict).toMatchObject({
      score: 0,
      feedback: [{ text: expect.stringContaining("Nobody") }],
    });
  });
});

describe("the badge", () => {
  test("goes to a stuttering recording with a slow device's landmarks", async () => {
    const landmarks = await sending(await trackedLive(SINGLE, [0.3, 0.1, 0.45, 0.35], 480));
    const { verdict } = await judge(await edited(STUTTERING), landmarks);
    expect(unmet(verdict)).toEqual([]);
  });

  test("is refused to a shallow squat sent with a deep one's landmarks", async () => {
    const shallow = await lifterVideo({ ...SINGLE, reps: [{ depthCm: -10 }] });
    const { verdict } = await judge(shallow, await sending(lifterTrack(SINGLE).frames));
    expect(verdict.reps).toMatchObject([{ depth: "fail" }]);
    expect(unmet(verdict)).toEqual(expect.arrayContaining(["depth", "recordedInApp"]));
  });

  test("is refused to a good squat sent with another lift's landmarks", async () => {
    const other = await sending(lifterTrack({ discipline: "ohp", reps: 1 }).frames);
    const { verdict } = await judge(await lifterVideo(SINGLE), other);
    expect(unmet(verdict)).toEqual(["recordedInApp"]);
  });

  // The drawn lifter stands exactly alike after every rep, which no real one does.
  test.skipIf(!HAS_SHARED_MATERIAL)("is refused where a whole rep was removed", async () => {
    const video = await editVideo(dir, sharedClip("squat-19"), cuttingOut(4.32, 7.98));
    expect(unmet((await judge(video)).verdict)).toContain("uncut");
  });

  test("is refused to a video with a cut and no landmarks, which is still scored", async () => {
    const video = await edited(cuttingOut(startS + 0.2, ascentStartS - 0.3));
    const { verdict } = await judge(video, { landmarksPath: null });
    expect(unmet(verdict)).toEqual(["uncut", "recordedInApp"]);
  });
});

test("malformed landmarks are bad media", async () => {
  const judging = judge(await lifterVideo(SINGLE), await sending([{ tMs: 0, landmarks: [] }]));
  await expect(judging).rejects.toThrow(BadMediaError);
  await expect(judging).rejects.toThrow("a frame must have 33 landmarks");
});

test("an analysis can be stopped half-way", async () => {
  const stop = new AbortController();
  const onProgress = (share: number) => share > 0.3 && stop.abort();
  const judging = judge(await lifterVideo(SINGLE), { signal: stop.signal, onProgress });
  await expect(judging).rejects.toMatchObject({ name: "AbortError" });
});
