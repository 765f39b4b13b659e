import { paintFrame } from "./browserCanvas";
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

  const canvas = document.createElement("canvas");
  paintFrame(video, canvas.getContext("2d")!, STILL_SIDE);
  // Otherwise the element reads on, from a URL that its owner is about to revoke.
  video.removeAttribute("src");
  video.load();
  return canvas.toDataURL("image/jpeg", STILL_QUALITY);
};
