import { LIMITS } from "@sidejudge/core";
import type { Size } from "@sidejudge/pose";
import { z } from "zod";

import { BadMediaError, refusalIn, REFUSALS } from "./bad-media";
import { AUDIO_CODECS, run, VIDEO_CODECS, videoInput } from "./ffmpeg";

/** Width and height are the picture's as a player shows it. */
export type VideoFacts = Size & {
  durationS: number;
  codec: string;
  audioCodec: string | null;
  hasAudio: boolean;
  /** Whether every phone and browser plays the picture as it is. */
  playable: boolean;
};

const MAX_FRAMES = 240 * LIMITS.videoS;

const streamSchema = z.object({
  codec_type: z.string().optional(),
  codec_name: z.string().default("unknown"),
  pix_fmt: z.string().default("unknown"),
  width: z.number().default(0),
  height: z.number().default(0),
  sample_aspect_ratio: z.string().default("1:1"),
  disposition: z.object({ attached_pic: z.number() }),
  side_data_list: z.array(z.object({ rotation: z.number().optional() })).default([]),
});
const packetSchema = z.object({
  pts_time: z.coerce.number().default(0),
  duration_time: z.coerce.number().default(0),
  flags: z.string(),
});
const listingSchema = z.object({
  streams: z.array(streamSchema).default([]),
  packets: z.array(packetSchema).default([]),
});

async function list(
  file: string,
  args: string[],
  signal?: AbortSignal,
): Promise<z.infer<typeof listingSchema>> {
  const command = [...args, "-of", "json=compact=1", ...videoInput(file)];
  const { lines, log } = await run("ffprobe", command, { signal });
  // ffprobe lists what it can of a truncated file, and then exits as if all were well.
  const refusal = refusalIn(log);
  if (refusal) throw refusal;
  return listingSchema.parse(JSON.parse(lines.join("")));
}

/** Measured from the frames, because a browser's recording states no duration. */
async function measureDurationS(file: string, signal?: AbortSignal): Promise<number> {
  const args = [
    ...["-select_streams", "V:0", "-read_intervals", `%+#${MAX_FRAMES + 1}`],
    ...["-show_entries", "packet=pts_time,duration_time,flags"],
  ];
  const { packets } = await list(file, args, signal);
  const shown = packets.filter(({ flags }) => !flags.includes("D"));
  if (shown.length === 0) throw new BadMediaError(REFUSALS.noPicture);
  const startS = Math.min(...shown.map((packet) => packet.pts_time));
  const endS = Math.max(...shown.map((packet) => packet.pts_time + packet.duration_time));
  if (endS - startS > LIMITS.videoS) throw new BadMediaError(REFUSALS.tooLong);
  if (packets.length > MAX_FRAMES) throw new BadMediaError(REFUSALS.tooManyFrames);
  return endS - startS;
}

function shownSize(stream: z.infer<typeof streamSchema>): Size {
  const [across = 1, down = 1] = stream.sample_aspect_ratio.split(":").map(Number);
  const width = Math.ceil(stream.width * (across / down || 1));
  const onItsSide = stream.side_data_list.some(
    ({ rotation = 0 }) => Math.abs(rotation) % 180 === 90,
  );
  return onItsSide ? { width: stream.height, height: width } : { width, height: stream.height };
}

/** Reads a video's facts without decoding it. Throws `BadMediaError` for one that can't be judged. */
export async function probeVideo(file: string, signal?: AbortSignal): Promise<VideoFacts> {
  const { streams } = await list(file, ["-show_streams"], signal);
  const video = streams.find((s) => s.codec_type === "video" && !s.disposition.attached_pic);
  if (!video) throw new BadMediaError(REFUSALS.noPicture);
  if (!VIDEO_CODECS.includes(video.codec_name)) throw new BadMediaError(REFUSALS.codec);
  const pixels = video.width * video.height;
  if (pixels === 0) throw new BadMediaError(REFUSALS.noPicture);
  if (pixels > LIMITS.videoPixels) throw new BadMediaError(REFUSALS.tooManyPixels);

  const audio = streams.find((stream) => stream.codec_type === "audio");
  const audioCodec = AUDIO_CODECS.find((codec) => codec === audio?.codec_name) ?? null;
  return {
    ...shownSize(video),
    durationS: await measureDurationS(file, signal),
    codec: video.codec_name,
    audioCodec,
    hasAudio: audioCodec !== null,
    playable: video.codec_name === "h264" && ["yuv420p", "yuvj420p"].includes(video.pix_fmt),
  };
}
