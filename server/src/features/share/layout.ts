import { type PoseFrame, SHARE_CARD, SHARE_FRAME } from "@sidejudge/core";

type Size = { width: number; height: number };
export type Box = Size & { x: number; y: number };

/** The part of the video that is shown, and where it goes in the frame. In even pixels. */
export type Layout = { crop: Box; place: Box };

const STAGE_TOP = SHARE_CARD.y + SHARE_CARD.height;
const WHOLE: Box = { x: 0, y: 0, width: 1, height: 1 };

/** Room for the top of the head and the plates, as a share of the lifter's longer side. */
const MARGIN = 0.15;

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** All that the lifter covers at any moment, in fractions of the video. */
export function lifterBox(frames: PoseFrame[], video: Size): Box {
  let [left, top, right, bottom] = [1, 1, 0, 0];
  for (const { x, y } of frames.flatMap((frame) => frame.landmarks)) {
    [left, right] = [Math.min(left, x), Math.max(right, x)];
    [top, bottom] = [Math.min(top, y), Math.max(bottom, y)];
  }
  if (right <= left || bottom <= top) return WHOLE;

  const margin = MARGIN * Math.max((right - left) * video.width, (bottom - top) * video.height);
  const x = Math.max(left - margin / video.width, 0);
  const y = Math.max(top - margin / video.height, 0);
  const width = Math.min(right + margin / video.width, 1) - x;
  const height = Math.min(bottom + margin / video.height, 1) - y;
  return { x, y, width, height };
}

/** H.264 halves the colour's resolution, so sizes and offsets have to be even. */
function even(pixels: number): number {
  return 2 * Math.floor(pixels / 2 + 1e-6);
}

/** Along one axis: as near the centre as leaves the lifter between `from` and the frame's end. */
function placeAxis(
  { source, frame, from }: { source: number; frame: number; from: number },
  [lifterStart, lifterLength]: [number, number],
  scale: number,
): { cropAt: number; cropLength: number; at: number; length: number } {
  const scaled = source * scale;
  const lifterEnd = lifterStart + lifterLength;
  const onLifter = (from + frame) / 2 - ((lifterStart + lifterEnd) / 2) * scaled;
  const slack = frame - scaled;
  const filling = clamp(onLifter, Math.min(slack, 0), Math.max(slack, 0));
  const offset = clamp(filling, from - lifterStart * scaled, frame - lifterEnd * scaled);

  const at = Math.max(offset, 0);
  const length = Math.min(offset + scaled, frame) - at;
  return {
    cropAt: even((at - offset) / scale),
    cropLength: even(length / scale),
    at: even(at),
    length: even(length),
  };
}

/** Fills as much of the frame as it can while the whole lifter stays in view below the card. */
export function layOut(video: Size, lifter: Box): Layout {
  const { width, height } = SHARE_FRAME;
  const scale = Math.min(
    Math.max(width / video.width, height / video.height),
    width / (lifter.width * video.width),
    (height - STAGE_TOP) / (lifter.height * video.height),
  );
  const x = placeAxis(
    { source: video.width, frame: width, from: 0 },
    [lifter.x, lifter.width],
    scale,
  );
  const y = placeAxis(
    { source: video.height, frame: height, from: STAGE_TOP },
    [lifter.y, lifter.height],
    scale,
  );
  return {
    crop: { x: x.cropAt, y: y.cropAt, width: x.cropLength, height: y.cropLength },
    place: { x: x.at, y: y.at, width: x.length, height: y.length },
  };
}
