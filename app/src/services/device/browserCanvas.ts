/** Fits the canvas to the video's current frame, scaled down to the longest side, and paints it. */
export function paintFrame(
  video: HTMLVideoElement,
  context: CanvasRenderingContext2D,
  longestSide: number,
): void {
  const { canvas } = context;
  const scale = Math.min(1, longestSide / Math.max(video.videoWidth, video.videoHeight));
  canvas.width = Math.round(video.videoWidth * scale);
  canvas.height = Math.round(video.videoHeight * scale);
  context.drawImage(video, 0, 0, canvas.width, canvas.height);
}
