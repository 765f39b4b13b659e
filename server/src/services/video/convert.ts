import { runFfmpeg, videoInput } from "./ffmpeg";
import { probeVideo, type VideoFacts } from "./probe";

const PLAYBACK_SIDE = 1280;
const THUMBNAIL_SIDE = 720;

const PICTURE = ["-map", "0:V:0"];
const SOUND = ["-map", "0:a:0"];
const NO_TAGS = ["-map_metadata", "-1", "-map_chapters", "-1"];
const STREAMING_MP4 = ["-movflags", "+faststart", "-f", "mp4"];

/**
 * Writes the picture and the sound, without tags, chapters or data tracks: phones put the place
 * there. Sound that cannot be converted is left out, so that it never costs the lift.
 */
async function writePictureAndSound(
  input: string,
  outputArgs: string[],
  { hasAudio, signal }: { hasAudio: boolean; signal?: AbortSignal },
): Promise<void> {
  const write = (streams: string[]): Promise<void> =>
    runFfmpeg([...videoInput(input), ...streams, ...NO_TAGS, ...outputArgs], { signal });
  const withSound = (): Promise<void> => write([...PICTURE, ...SOUND]);
  if (!hasAudio) return write(PICTURE);
  // One failure need not be the sound's fault: stopping the server also stops its ffmpeg.
  return withSound()
    .catch(withSound)
    .catch(() => write(PICTURE));
}

function shrinkTo(side: number): string {
  const bounds = `'min(${side},iw)':'min(${side},ih)'`;
  return `scale=${bounds}:force_original_aspect_ratio=decrease:force_divisible_by=2`;
}

/** Copies a video without its metadata, keeping its frames and its rotation as they are. */
export async function stripMetadata(
  input: string,
  output: string,
  { codec, audioCodec, hasAudio }: VideoFacts,
  signal?: AbortSignal,
): Promise<{ contentType: "video/mp4" | "video/webm" }> {
  const fitsMp4 = codec !== "vp8";
  const container = fitsMp4
    ? ["-c:a", audioCodec === "aac" ? "copy" : "aac", ...STREAMING_MP4]
    : ["-c:a", "libopus", "-ac", "2", "-f", "webm"];
  const args = ["-c:v", "copy", ...container, `file:${output}`];
  await writePictureAndSound(input, args, { hasAudio, signal });
  return { contentType: fitsMp4 ? "video/mp4" : "video/webm" };
}

/** Makes an MP4 that every client plays. Slow, so nothing should wait on it. */
export async function transcodeForPlayback(
  input: string,
  output: string,
  signal?: AbortSignal,
): Promise<void> {
  const { hasAudio } = await probeVideo(input, signal);
  const args = [
    // Frames keep their own times, so that the pose track still lines up.
    ...["-vf", shrinkTo(PLAYBACK_SIDE), "-fps_mode", "vfr", "-enc_time_base:v", "1:1000"],
    ...["-c:v", "libx264", "-preset", "veryfast", "-pix_fmt", "yuv420p", "-c:a", "aac"],
    ...[...STREAMING_MP4, `file:${output}`],
  ];
  await writePictureAndSound(input, args, { hasAudio, signal });
}

/** Writes the last key frame at or before `atS` as a JPEG. */
export async function extractThumbnail(
  input: string,
  output: string,
  { atS, signal }: { atS: number; signal?: AbortSignal },
): Promise<void> {
  const args = [
    ...["-noaccurate_seek", "-ss", atS.toFixed(3), ...videoInput(input)],
    ...[...PICTURE, "-vf", shrinkTo(THUMBNAIL_SIDE), "-fps_mode", "passthrough"],
    ...["-frames:v", "1", "-pix_fmt", "yuvj420p", "-q:v", "4", "-f", "mjpeg", `file:${output}`],
  ];
  await runFfmpeg(args, { signal });
}
