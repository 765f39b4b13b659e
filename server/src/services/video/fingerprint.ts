import { run, videoInput } from "./ffmpeg";

/** The units that hold the picture itself. A remux may add, move or drop all the others. */
const PICTURE_UNITS: Record<string, string> = { h264: "1-5", hevc: "0-31" };

/** A SHA-256 of the coded pictures alone: the same in any container, with any tags or sound. */
export async function fingerprintVideo(
  file: string,
  codec: string,
  signal?: AbortSignal,
): Promise<string> {
  const units = PICTURE_UNITS[codec];
  const args = [
    ...[...videoInput(file), "-map", "0:V:0", "-c", "copy"],
    ...(units ? ["-bsf:v", `filter_units=pass_types=${units}`] : []),
    ...["-f", "hash", "-hash", "sha256", "pipe:1"],
  ];
  const { lines } = await run("ffmpeg", args, { signal });
  return lines.join("").replace("SHA256=", "");
}
