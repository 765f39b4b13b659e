import { LIMITS } from "@sidejudge/core";

/** A file that no retry can mend. The message names the cause and is fit to show. */
export class BadMediaError extends Error {
  override name = "BadMediaError";
}

export const REFUSALS = {
  notVideo: "This file is not a video. Sidejudge reads MP4, MOV and WebM.",
  noPicture: "This file holds no video picture.",
  codec:
    "This video's format can't be read. Sidejudge reads H.264, HEVC, VP8, VP9 and AV1, with AAC, Opus or no sound.",
  truncated: "This video is incomplete: the file is cut short or damaged.",
  tooLong: `This video is too long. A lift can last at most ${LIMITS.takeS} seconds.`,
  tooManyFrames: "This video has too many frames. Record at 240 a second or fewer.",
  tooManyPixels: "This video's picture is too large. Record in 4K or smaller.",
};

const COMPLAINTS: [RegExp, string][] = [
  [/exceeds specified max pixel count/, REFUSALS.tooManyPixels],
  [/Format not on whitelist|detected only with low score|^file: Invalid data/, REFUSALS.notVideo],
  [/Codec \(.*\) not on whitelist/, REFUSALS.codec],
  [/moov atom not found|partial file|ended prematurely|End of file|corrupt/i, REFUSALS.truncated],
  [/Invalid data found/, REFUSALS.truncated],
  [/Stream map .* matches no streams/, REFUSALS.noPicture],
];

/** The refusal that ffmpeg's log calls for, if it blames the file rather than this machine. */
export function refusalIn(log: string): BadMediaError | null {
  const complaint = COMPLAINTS.find(([pattern]) => pattern.test(log));
  return complaint ? new BadMediaError(complaint[1], { cause: log }) : null;
}
