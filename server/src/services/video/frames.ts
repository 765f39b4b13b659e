import { mkdir, readdir, readFile } from "node:fs/promises";
import path from "node:path";

import type { PixelImage, Size } from "@sidejudge/pose";
import sharp from "sharp";

import { BadMediaError, REFUSALS } from "./bad-media";
import { runFfmpeg, videoInput } from "./ffmpeg";

/** A video's frames, to be read in any order. */
export type Reel<Frame> = { timesMs: number[]; read(index: number): Promise<Frame> };

export const MINIATURE_SIDE = 96;
const PICTURE_SIDE = 768;
const PICTURE_GAP_S = 0.06;
const MINIATURE_GAP_S = 0.025;

/** Keeps frames as they were timed: a fixed rate would paper over the ones a recorder dropped. */
function spacedBy(gapS: number): string {
  return `select='isnan(prev_selected_t)+gte(t-prev_selected_t,${gapS})'`;
}

function pictureSize({ width, height }: Size): string {
  const scale = Math.min(1, PICTURE_SIDE / Math.max(width, height));
  return [width, height].map((side) => 2 * Math.ceil((side * scale) / 2)).join(":");
}

/** An output of one file a frame, each named by its time in milliseconds. */
async function reelOutput(folder: string, filters: string[], codec: string[]): Promise<string[]> {
  await mkdir(folder);
  return [
    ...["-map", "0:V:0", "-vf", filters.join(), "-threads", "1", "-c:v", ...codec],
    ...["-fps_mode", "passthrough", "-enc_time_base", "1:1000", "-frame_pts", "1"],
    ...["-f", "image2", path.join(folder.replaceAll("%", "%%"), "%d")],
  ];
}

/** Decodes a video once into a folder, so that tracking can go back and forth in little memory. */
export async function unpackVideo(
  file: string,
  size: Size,
  folder: string,
  options: Parameters<typeof runFfmpeg>[1],
): Promise<void> {
  const pictures = await reelOutput(
    path.join(folder, "pictures"),
    [spacedBy(PICTURE_GAP_S), `scale=${pictureSize(size)}:flags=area`, "format=yuvj420p"],
    ["mjpeg", "-q:v", "2", "-huffman", "default"],
  );
  const square = `${MINIATURE_SIDE}:${MINIATURE_SIDE}`;
  const miniatures = await reelOutput(
    path.join(folder, "miniatures"),
    [spacedBy(MINIATURE_GAP_S), `scale=${square}:flags=area`, "format=gray"],
    ["rawvideo"],
  );
  // Each further thread holds frames of its own, and the other cores have videos to judge too.
  const threads = ["-filter_threads", "1", "-threads", "2"];
  await runFfmpeg(
    ["-xerror", ...threads, ...videoInput(file), ...pictures, ...miniatures],
    options,
  );
}

async function openReel<Frame>(
  folder: string,
  decode: (bytes: Buffer) => Frame | Promise<Frame>,
): Promise<Reel<Frame>> {
  const timesMs = (await readdir(folder)).map(Number).sort((a, b) => a - b);
  if (timesMs.length === 0) throw new BadMediaError(REFUSALS.noPicture);
  return {
    timesMs,
    read: async (index) => decode(await readFile(path.join(folder, String(timesMs[index])))),
  };
}

/** An unpacked video's frames for the pose model, at most 16 a second, turned clockwise. */
export function openPictures(folder: string, quarterTurns = 0): Promise<Reel<PixelImage>> {
  return openReel(path.join(folder, "pictures"), async (jpeg) => {
    const picture = sharp(jpeg).rotate(90 * quarterTurns);
    const { data, info } = await picture.raw().toBuffer({ resolveWithObject: true });
    const { width, height } = info;
    return { data, width, height, bytesPerRow: width * 3, format: "rgb" };
  });
}

/** An unpacked video's frames in grey, `MINIATURE_SIDE` square and at most 40 a second, turned clockwise. */
export function openMiniatures(folder: string, quarterTurns = 0): Promise<Reel<Uint8Array>> {
  const raw = { width: MINIATURE_SIDE, height: MINIATURE_SIDE, channels: 1 } as const;
  return openReel(path.join(folder, "miniatures"), (bytes) => {
    if (quarterTurns === 0) return bytes;
    const turned = sharp(bytes, { raw }).rotate(90 * quarterTurns);
    return turned.toColourspace("b-w").raw().toBuffer();
  });
}
