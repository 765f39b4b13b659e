import { execFileSync } from "node:child_process";
import { rm, stat } from "node:fs/promises";

import { describe, expect, it } from "vitest";

import { cameraFile, lifterFrame, type LifterScript, lifterTrack, lifterVideo } from ".";

const SCRIPT: LifterScript = {
  discipline: "squat",
  reps: [{ holdS: 1.1 }],
  width: 90,
  height: 160,
  fps: 2,
};

function describeStream(file: string) {
  const args =
    "-v error -count_frames -show_entries stream=codec_name,width,height,nb_read_frames -of csv=p=0";
  return execFileSync("ffprobe", [...args.split(" "), file], { encoding: "utf8" }).trim();
}

describe("the drawn lifter's video", () => {
  it("has the track's frames, and is kept for the next caller", async () => {
    await rm(await lifterVideo(SCRIPT));
    const [file, same] = await Promise.all([lifterVideo(SCRIPT), lifterVideo(SCRIPT)]);
    expect(same).toBe(file);
    expect(describeStream(file)).toBe(`h264,90,160,${lifterTrack(SCRIPT).frames.length}`);
    const { mtimeMs } = await stat(file);
    expect(await stat(await lifterVideo(SCRIPT))).toMatchObject({ mtimeMs });
  });

  it("becomes a camera file with both ends held", async () => {
    const file = await cameraFile(await lifterVideo(SCRIPT), { holdStartS: 2, holdEndS: 1 });
    expect(describeStream(file)).toBe(`mjpeg,90,160,${30 * (2 + 5 + 1)}`);
  });

  it.each([{ passerByAtS: 4 }, { lightChangeAtS: 4 }])("shows %o at that time", (event) => {
    const differs = (tS: number) =>
      Buffer.compare(
        lifterFrame({ ...SCRIPT, ...event }, tS).data,
        lifterFrame(SCRIPT, tS).data,
      ) !== 0;
    expect([differs(1), differs(4)]).toEqual([false, true]);
  });
});
