import { type PoseFrame, type RepResult, SHARE_CARD, SHARE_FRAME } from "@sidejudge/core";

import { layOut, type Layout, lifterBox } from "./layout";
import { pngInput, probeVideo, runFfmpeg, videoInput } from "../../services/video";

/** Kept before the first rep and after the last: the walk-out and the celebration. */
const AROUND_SET_S = 5;
const FPS = 30;
const HD_COLOUR = "out_color_matrix=bt709:out_range=tv";

const ENCODING = [
  ...["-c:v", "libx264", "-preset", "superfast", "-crf", "24", "-pix_fmt", "yuv420p"],
  ...["-maxrate", "8M", "-bufsize", "16M"],
  ...["-colorspace", "bt709", "-color_primaries", "bt709", "-color_trc", "bt709"],
  ...["-c:a", "aac", "-ar", "48000", "-ac", "2"],
  ...["-map_metadata", "-1", "-movflags", "+faststart", "-f", "mp4"],
];

export type Composition = {
  videoPath: string;
  /** A PNG of the size in `SHARE_CARD`. */
  cardPath: string;
  outputPath: string;
  frames: PoseFrame[];
  reps: Pick<RepResult, "timing">[];
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
};

/** A browser cannot give the card's picture transparent corners, so they are cut here. */
function roundCorners(radius: number): string {
  const pastCorner = `hypot(max(abs(X+0.5-W/2)-W/2+${radius},0),max(abs(Y+0.5-H/2)-H/2+${radius},0))`;
  return `geq=lum='p(X,Y)':a='255*clip(${radius}+0.5-${pastCorner},0,1)'`;
}

/** The video itself, dimmed and out of focus. Blurred while tiny. */
const BACKDROP = [
  `scale=72:128:force_original_aspect_ratio=increase:flags=fast_bilinear:${HD_COLOUR}`,
  "crop=72:128,format=yuv420p,boxblur=4",
  "lutyuv=y=16+(val-16)/2:u=64+val/2:v=64+val/2",
  `scale=${SHARE_FRAME.width}:${SHARE_FRAME.height}:flags=bilinear,setsar=1`,
];

function filterGraph({ crop, place }: Layout, hasAudio: boolean): string {
  const lift = [
    `crop=${crop.width}:${crop.height}:${crop.x}:${crop.y}`,
    `scale=${place.width}:${place.height}:flags=bilinear:${HD_COLOUR}`,
  ];
  return [
    // The layout is in the pixels that a player shows, and a file's own need not be square.
    `[0:V:0]fps=${FPS}:start_time=0,scale=ceil(iw*sar):ih,split[near][far]`,
    `[near]${lift.join()}[lifter]`,
    `[far]${BACKDROP.join()}[backdrop]`,
    `[backdrop][lifter]overlay=${place.x}:${place.y}[lift]`,
    `[1:v]scale=${HD_COLOUR},format=yuva420p,${roundCorners(SHARE_CARD.radius)}[card]`,
    `[lift][card]overlay=${SHARE_CARD.x}:${SHARE_CARD.y}[picture]`,
    `${hasAudio ? "[0:a:0]apad" : "anullsrc"}[sound]`,
  ].join(";");
}

/** Writes the set as an upright H.264 and AAC video, with the card above the lifter. */
export async function composeShareVideo(composition: Composition): Promise<void> {
  const { videoPath, cardPath, outputPath, frames, reps, signal, onProgress } = composition;
  const video = await probeVideo(videoPath, signal);
  const setStartMs = reps[0]?.timing.startMs ?? 0;
  const setEndMs = reps.at(-1)?.timing.endMs ?? Infinity;
  const inSet = frames.filter(({ tMs }) => tMs >= setStartMs && tMs <= setEndMs);
  const fromS = Math.max(setStartMs / 1000 - AROUND_SET_S, 0);
  const lengthS = Math.min(setEndMs / 1000 + AROUND_SET_S, video.durationS) - fromS;

  const args = [
    ...["-ss", fromS.toFixed(3), ...videoInput(videoPath), ...pngInput(cardPath)],
    ...["-filter_complex", filterGraph(layOut(video, lifterBox(inSet, video)), video.hasAudio)],
    ...["-map", "[picture]", "-map", "[sound]", "-t", lengthS.toFixed(3)],
    ...[...ENCODING, `file:${outputPath}`],
  ];
  await runFfmpeg(args, {
    signal,
    onProgressS: (doneS) => onProgress?.(Math.min(doneS / lengthS, 1)),
  });
}
