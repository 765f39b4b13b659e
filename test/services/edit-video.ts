import { randomUUID } from "node:crypto";
import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { runProgram } from "./processes";

/** Has ffmpeg make a new file in `dir` from a video. Like an upload, it has no extension. */
export async function editVideo(
  dir: string,
  video: string,
  options: string,
  format = "mp4",
): Promise<string> {
  const edited = path.join(dir, randomUUID());
  await runProgram("ffmpeg", [
    "-i",
    video,
    "-preset",
    "veryfast",
    ...options.split(" "),
    "-f",
    format,
    edited,
  ]);
  return edited;
}

/** Options that drop the frames between two times and leave the others where they were. */
export function dropping(fromS: number, toS: number): string {
  return `-fps_mode vfr -vf select='not(between(t,${fromS},${toS}))'`;
}

/** Options that cut out the frames between two times and close the gap. */
export function cuttingOut(fromS: number, toS: number): string {
  return `${dropping(fromS, toS)},setpts=N/30/TB`;
}

/** Options that drop about half of the frames at random, as a recorder on a busy machine does. */
export const STUTTERING = "-fps_mode vfr -vf select='gt(random(0),0.5)'";

/** Options that turn the picture itself clockwise. */
export function turning(quarterTurns: number): string {
  return `-vf null${",transpose=clock".repeat(quarterTurns)}`;
}

/** Stores a video turned, with the rotation that turns it back in its header, as phones do. */
export async function storeTurned(
  dir: string,
  video: string,
  quarterTurns: number,
): Promise<string> {
  const file = await editVideo(dir, video, turning(quarterTurns));
  // ffmpeg's options for this differ between its versions, so write the track's matrix directly.
  const bytes = await readFile(file);
  const matrix = bytes.indexOf("tkhd", bytes.lastIndexOf("moov")) + 44;
  const angle = (quarterTurns * Math.PI) / 2;
  const [cos, sin] = [Math.round(Math.cos(angle)), Math.round(Math.sin(angle))];
  [cos, -sin, 0, sin, cos].forEach((value, index) =>
    bytes.writeInt32BE(value << 16, matrix + 4 * index),
  );
  await writeFile(file, bytes);
  return file;
}
