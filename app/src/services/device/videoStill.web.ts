import { STILL_QUALITY, STILL_SIDE, type VideoStill } from "./videoStill.types";

export const videoStill: VideoStill = async (videoUri, atS) => {
  const video = document.createElement("video");
  const shown = await new Promise<boolean>((resolve) => {
    video.onloadedmetadata = () => (video.currentTime = atS);
    video.onseeked = () => resolve(true);
    video.onerror = () => resolve(false);
    video.src = videoUri;
  });
  if (!shown) return null;

  const scale = Math.min(1, STILL_SIDE / Math.max(video.videoWidth, video.videoHeight));
  const canvas = document.createElement("canvas");
  canvas.width = video.videoWidth * scale;
  canvas.height = video.videoHeight * scale;
  canvas.getContext("2d")?.drawImage(video, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL("image/jpeg", STILL_QUALITY);
};
