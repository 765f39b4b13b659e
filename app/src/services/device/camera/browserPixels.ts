import type { PixelImage } from "@sidejudge/pose";

import { paintFrame } from "../browserCanvas";

/** The model reads 256 pixels across the lifter, so a larger canvas would only cost time. */
const LONGEST_SIDE = 640;

const AS_RGBA = { format: "RGBA" } as const;

function rgbaImage(data: Uint8Array, width: number, height: number): PixelImage {
  return { data, width, height, bytesPerRow: width * 4, format: "rgba" };
}

/** Null where the browser cannot convert the frame, or does not say that it is upright. */
async function copiedPixels(video: HTMLVideoElement): Promise<PixelImage | null> {
  const frame: VideoFrame & { rotation?: number; flip?: boolean } = new VideoFrame(video);
  try {
    const { displayWidth: width, displayHeight: height } = frame;
    const bytes = width * height * 4;
    if (frame.rotation !== 0 || frame.flip || frame.allocationSize(AS_RGBA) !== bytes) return null;
    const data = new Uint8Array(bytes);
    await frame.copyTo(data, AS_RGBA);
    return rgbaImage(data, width, height);
  } finally {
    frame.close();
  }
}

function paintedPixels(video: HTMLVideoElement, context: CanvasRenderingContext2D): PixelImage {
  paintFrame(video, context, LONGEST_SIDE);
  const { width, height } = context.canvas;
  const { data } = context.getImageData(0, 0, width, height);
  return rgbaImage(new Uint8Array(data.buffer), width, height);
}

/** The video's current frame. The canvas comes second: Chromium caches each frame painted on it. */
export async function pixelsOf(
  video: HTMLVideoElement,
  context: CanvasRenderingContext2D,
): Promise<PixelImage> {
  return (await copiedPixels(video).catch(() => null)) ?? paintedPixels(video, context);
}
