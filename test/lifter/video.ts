import { execFile } from "node:child_process";
import { createHash, randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readdir, readFile, rename, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import { promisify } from "node:util";

import { filmLifter } from "./drawing/scene";
import { lifterTimeline } from "./performance";
import { completeScript, type LifterScript } from "./script";
import { CACHE_DIR, inProject } from "../../dev/paths";

const SOURCE_DIR = inProject("test", "lifter");

function digest(parts: (string | Buffer)[]): string {
  const hash = createHash("sha256");
  for (const part of parts) hash.update(part);
  return hash.digest("hex").slice(0, 16);
}

async function drawingCode(): Promise<Buffer[]> {
  const names = await readdir(SOURCE_DIR, { recursive: true });
  const sources = names.filter((name) => name.endsWith(".ts") && !name.endsWith(".test.ts"));
  return Promise.all(sources.sort().map((name) => readFile(path.join(SOURCE_DIR, name))));
}

/** Has ffmpeg write `file` unless it exists. Tests run side by side, so it appears whole or not at all. */
async function encodeOnce(
  file: string,
  args: string[],
  input: Iterable<Uint8Array> = [],
): Promise<string> {
  if (existsSync(file)) return file;
  await mkdir(path.dirname(file), { recursive: true });
  const draft = `${file}.${randomUUID()}`;
  try {
    const run = promisify(execFile)("ffmpeg", ["-v", "error", ...args, draft]);
    await Promise.all([run, pipeline(input, run.child.stdin!)]);
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
  return file;
}

function* framesOf(script: LifterScript): Generator<Uint8Array> {
  const frameAt = filmLifter(script);
  for (const tS of lifterTimeline(script).frameTimesS) yield frameAt(tS).data;
}

/** The path of the script's H.264 video. Others share the file, so copy it before changing it. */
export async function lifterVideo(script: LifterScript): Promise<string> {
  const full = completeScript(script);
  const name = `${full.discipline}-${digest([JSON.stringify(full), ...(await drawingCode())])}.mp4`;
  const input = `-f rawvideo -pix_fmt rgba -s ${full.width}x${full.height} -r ${full.fps} -i -`;
  const output =
    "-c:v libx264 -preset veryfast -crf 20 -pix_fmt yuv420p -movflags +faststart -f mp4";
  return encodeOnce(
    path.join(CACHE_DIR, "lifter", name),
    `${input} ${output}`.split(" "),
    framesOf(script),
  );
}

/**
 * The path of a file for Chromium's `--use-file-for-fake-video-capture`, which plays it in a loop.
 * It is kept outside the project, since the video may be someone else's.
 */
export async function cameraFile(
  videoPath: string,
  { holdStartS, holdEndS }: { holdStartS: number; holdEndS: number },
): Promise<string> {
  // Chromium plays Motion JPEG at 30 frames a second, whatever the source had.
  const filter = `fps=30,tpad=start_mode=clone:start_duration=${holdStartS}:stop_mode=clone:stop_duration=${holdEndS}`;
  const output = ["-vf", filter, ..."-an -pix_fmt yuvj420p -q:v 3 -f mjpeg".split(" ")];
  const name = `${digest([await readFile(videoPath), ...output])}.mjpeg`;
  return encodeOnce(path.join(tmpdir(), "sidejudge-camera", name), ["-i", videoPath, ...output]);
}
