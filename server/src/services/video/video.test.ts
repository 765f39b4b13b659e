import { randomUUID } from "node:crypto";
import { mkdtemp, readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import sharp from "sharp";
import { afterEach, beforeAll, describe, expect, test, vi } from "vitest";

import {
  BadMediaError,
  extractThumbnail,
  FfmpegError,
  fingerprintVideo,
  openPictures,
  probeVideo,
  requireFfmpeg,
  stripMetadata,
  transcodeForPlayback,
  unpackVideo,
} from ".";
import { REFUSALS } from "./bad-media";
import { dropping, editVideo, storeTurned } from "../../../../test/services/edit-video";
import { runProgram } from "../../../../test/services/processes";
import { standInFor } from "../../../../test/services/stand-in-program";
import { dirForFile } from "../../../../test/services/temporary-dir";
import { OperatorError } from "../../operator-error";

const dir = dirForFile();
const source = path.join(dir, "source.mp4");
const newPath = () => path.join(dir, randomUUID());
const edit = (options: string, format?: string) => editVideo(dir, source, options, format);

beforeAll(async () => {
  const options = "-f lavfi -i testsrc=s=64x48:r=30:d=2 -f lavfi -i sine=d=2 -pix_fmt yuv420p";
  const header = "-metadata location=+52.5200+013.4050/ -movflags +faststart";
  await runProgram("ffmpeg", [...`${options} ${header}`.split(" "), source]);
});
afterEach(() => vi.unstubAllEnvs());

async function fileOf(bytes: string | Buffer) {
  const file = newPath();
  await writeFile(file, bytes);
  return file;
}

async function truncated(file: string) {
  const bytes = await readFile(file);
  return fileOf(bytes.subarray(0, Math.floor(bytes.length * 0.4)));
}

async function picturesOf(file: string) {
  const folder = await mkdtemp(path.join(dir, "100%d-"));
  await unpackVideo(file, await probeVideo(file), folder, {});
  return openPictures(folder);
}

const RECORDINGS = {
  "a phone's MOV": () => edit("-c copy", "mov"),
  "fragmented MP4": () => edit("-c:v copy -c:a libopus -movflags empty_moov+frag_every_frame"),
  "VP8 WebM without a duration": () => edit("-c:v libvpx -live 1", "webm"),
  "H.264 Matroska without a duration": () => edit("-c:v copy -an -live 1", "matroska"),
};

async function strip(video: string) {
  const stripped = newPath();
  await stripMetadata(video, stripped, await probeVideo(video));
  return stripped;
}

describe.each(Object.entries(RECORDINGS))("%s", (_, record) => {
  test("is measured, stripped and decoded", async () => {
    const stripped = await strip(await record());
    expect(await probeVideo(stripped)).toMatchObject({
      width: 64,
      height: 48,
      durationS: expect.closeTo(2, 1),
    });
    expect((await picturesOf(stripped)).timesMs.length).toBeOneOf([29, 30]);
  });

  test("is refused when it is cut short", async () => {
    await expect(picturesOf(await truncated(await record()))).rejects.toThrow(REFUSALS.truncated);
  });
});

test.each([
  ["text", () => fileOf("My best squat. ".repeat(100)), REFUSALS.notVideo],
  ["a picture", () => edit("-frames:v 1 -c:v png", "image2pipe"), REFUSALS.notVideo],
  [
    "a playlist of the file beside it",
    () => fileOf("ffconcat version 1.0\nfile source.mp4\n"),
    REFUSALS.notVideo,
  ],
  ["sound alone", () => edit("-vn"), REFUSALS.noPicture],
  ["a codec that no recorder uses", () => edit("-c:v ffv1", "matroska"), REFUSALS.codec],
  ["an MP4 that lacks its end", () => truncated(source), REFUSALS.truncated],
  [
    "100 s",
    () => edit("-an -vf setpts=50*PTS -fps_mode vfr -live 1", "matroska"),
    REFUSALS.tooLong,
  ],
  ["more than 4K", () => edit("-frames:v 1 -s 4400x2400"), REFUSALS.tooManyPixels],
])("refuses %s, and names the cause", async (_, make, message) => {
  await expect(probeVideo(await make())).rejects.toEqual(
    expect.objectContaining({ name: BadMediaError.name, message }),
  );
});

test.each(["pcm_s24le", "pcm_s16be", "ac3"])(
  "a camera's %s sound is kept, as AAC",
  async (codec) => {
    const stripped = await strip(await edit(`-c:v copy -c:a ${codec}`, "mov"));
    expect(await probeVideo(stripped)).toMatchObject({ playable: true, audioCodec: "aac" });
  },
);

test("frames keep their own times where others were dropped", async () => {
  const { timesMs } = await picturesOf(await edit(dropping(0.25, 1.75)));
  expect(timesMs).toEqual([0, 67, 133, 200, 1767, 1833, 1900, 1967]);
});

test("stripping removes the place and keeps the rotation and the sound", async () => {
  const turned = await storeTurned(dir, source, 1);
  const stripped = await strip(turned);
  expect((await readFile(turned)).includes("loci")).toBe(true);
  expect((await readFile(stripped)).includes("loci")).toBe(false);
  expect(await probeVideo(stripped)).toMatchObject({ width: 64, height: 48, hasAudio: true });
});

test("an ffmpeg that is stopped once does not cost the sound", async () => {
  const stopped = newPath();
  await standInFor("ffmpeg", `mkdir '${stopped}' 2>/dev/null && kill $$; exec "$REAL" "$@"`);

  expect(await probeVideo(await strip(source))).toMatchObject({ hasAudio: true });
});

test("a copy whose end does not fit on the disk is a failure", async () => {
  await standInFor("ffmpeg", `trap '' XFSZ; ulimit -f 1; exec "$REAL" "$@"`);
  await expect(strip(source)).rejects.toThrow(FfmpegError);
});

test("a video that not every client plays is transcoded to one that they do", async () => {
  const [webm, playback] = [await edit("-c:v libvpx -s 63x47", "webm"), newPath()];
  await transcodeForPlayback(webm, playback);
  expect(await probeVideo(webm)).toMatchObject({ playable: false });
  expect(await probeVideo(playback)).toMatchObject({ playable: true, audioCodec: "aac" });
});

test("a thumbnail is upright, also at the very end", async () => {
  const thumbnail = newPath();
  await extractThumbnail(await storeTurned(dir, source, 3), thumbnail, { atS: 2 });
  expect(await sharp(thumbnail).metadata()).toMatchObject({
    format: "jpeg",
    width: 64,
    height: 48,
  });
});

test("the fingerprint survives a remux, and tells other pictures apart", async () => {
  const remuxed = [
    await edit("-c:v copy -an -metadata title=mine", "matroska"),
    await editVideo(dir, await edit("-c copy", "mpegts"), "-c copy"),
  ];
  const fingerprint = await fingerprintVideo(source, "h264");
  expect(fingerprint).toMatch(/^[0-9a-f]{64}$/);
  for (const file of remuxed) expect(await fingerprintVideo(file, "h264")).toBe(fingerprint);
  expect(await fingerprintVideo(await edit("-vf hflip"), "h264")).not.toBe(fingerprint);
});

test("says how to install ffmpeg where it is missing", async () => {
  vi.stubEnv("PATH", dir);
  await expect(requireFfmpeg()).rejects.toThrow("apt-get install ffmpeg");
  await expect(requireFfmpeg()).rejects.toThrow(OperatorError);
});

describe.each(["ffmpeg", "ffprobe"])("the version of %s", (program) => {
  const install = (version: string, library: string) =>
    standInFor(program, `echo '${program} version ${version} Copyright'; echo '${library}'`);

  test.each([
    ["4.4.2-0ubuntu0.22.04.1", "libavformat    58. 76.100 / 58. 76.100"],
    ["n5.0.3", "libavformat    59. 16.100 / 59. 16.100"],
    ["N-92722-gf22fcd4483", "libavformat    58. 25.100 / 58. 25.100"],
  ])("is refused, and named, where it is %s", async (version, library) => {
    await install(version, library);
    await expect(requireFfmpeg()).rejects.toThrow(`This ${program} is ${version}.`);
  });

  test.each([
    ["5.1.9-0+deb12u1", "libavformat    59. 27.100 / 59. 27.100"],
    ["n6.0", "libavformat    60.  3.100 / 60.  3.100"],
    ["N-117413-g358fdf3083", "libavformat    61.  9.100 / 61.  9.100"],
    ["printed in some other way", ""],
  ])("is accepted where it is %s", async (version, library) => {
    await install(version, library);
    await expect(requireFfmpeg()).resolves.toBeUndefined();
  });
});
