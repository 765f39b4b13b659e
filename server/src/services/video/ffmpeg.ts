import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

import { LIMITS } from "@sidejudge/core";

import { refusalIn } from "./bad-media";

export const VIDEO_CODECS = ["h264", "hevc", "vp8", "vp9", "av1", "mpeg4", "mjpeg"];
export const AUDIO_CODECS = [
  "aac",
  "opus",
  "vorbis",
  "mp3",
  "ac3",
  "pcm_s16le",
  "pcm_s16be",
  "pcm_s24le",
  "pcm_s24be",
];
/** ffprobe opens every stream, also those that are then dropped. */
const DROPPED_STREAMS = ["amrnb", "amrwb", "mov_text", "png"];
const DECODERS = [...VIDEO_CODECS, ...AUDIO_CODECS, ...DROPPED_STREAMS, "libdav1d", "mp3float"];

const TIME_LIMIT_MS = 10 * 60_000;
const KEPT_LOG_CHARS = 16_000;
/** ffmpeg 5 exits with 0 when the disk fills during a file's last bytes, and leaves it unreadable. */
const UNFINISHED_OUTPUT = /Error (writing trailer|closing file)/;

/** ffmpeg or ffprobe ran and failed, without blaming the file. */
export class FfmpegError extends Error {
  override name = "FfmpegError";
}

type RunOptions = { signal?: AbortSignal; onLine?: (line: string) => void };

/** Uploads are untrusted: without the whitelists a playlist named .mp4 opens other files. */
function guardedInput(file: string, formats: string[], decoders: string[]): string[] {
  return [
    ...["-protocol_whitelist", "file", "-format_whitelist", formats.join()],
    ...["-codec_whitelist", decoders.join(), "-max_pixels", String(LIMITS.videoPixels)],
    ...["-i", `file:${file}`],
  ];
}

export function videoInput(file: string): string[] {
  return guardedInput(file, ["mov", "matroska"], DECODERS);
}

export function pngInput(file: string): string[] {
  return ["-f", "png_pipe", ...guardedInput(file, ["png_pipe"], ["png"])];
}

/** Runs a program to its end, and gives what it printed and what it logged. */
export async function run(
  program: "ffmpeg" | "ffprobe",
  args: string[],
  { signal, onLine }: RunOptions = {},
): Promise<{ lines: string[]; log: string }> {
  signal?.throwIfAborted();
  const child = spawn(program, ["-loglevel", "warning", ...args], {
    stdio: ["ignore", "pipe", "pipe"],
    killSignal: "SIGKILL",
    signal,
  });
  const timeLimit = setTimeout(() => child.kill("SIGKILL"), TIME_LIMIT_MS);
  const lines: string[] = [];
  let log = "";
  createInterface(child.stdout).on("line", onLine ?? ((line) => lines.push(line)));
  child.stderr
    .setEncoding("utf8")
    .on("data", (text) => (log = (log + text).slice(-KEPT_LOG_CHARS)));

  const [exitCode] = await once(child, "close").finally(() => clearTimeout(timeLimit));
  // A file's own name must not read as one of ffmpeg's complaints.
  for (const arg of args) if (arg.startsWith("file:")) log = log.replaceAll(arg, "file");
  if (exitCode === 0 && !UNFINISHED_OUTPUT.test(log)) return { lines, log };
  if (child.killed) throw new FfmpegError(`${program} took longer than ${TIME_LIMIT_MS / 1000} s.`);
  throw refusalIn(log) ?? new FfmpegError(`${program} failed: ${log.trim()}`);
}

/** Runs ffmpeg. Name its inputs with `videoInput` or `pngInput`. */
export async function runFfmpeg(
  args: string[],
  { signal, onProgressS }: { signal?: AbortSignal; onProgressS?: (writtenS: number) => void } = {},
): Promise<void> {
  await run("ffmpeg", ["-y", "-progress", "pipe:1", ...args], {
    signal,
    onLine(line) {
      const writtenUs = /^out_time_us=(\d+)/.exec(line)?.[1];
      if (writtenUs) onProgressS?.(Number(writtenUs) / 1e6);
    },
  });
}
