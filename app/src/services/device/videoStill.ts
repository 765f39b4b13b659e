import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { createVideoPlayer } from "expo-video";

import { STILL_QUALITY, STILL_SIDE, type VideoStill } from "./videoStill.types";

export const videoStill: VideoStill = async (videoUri, atS) => {
  const player = createVideoPlayer(null);
  try {
    // On iOS `replaceAsync` resolves before the player holds the video.
    const loaded = new Promise((resolve) => player.addListener("sourceLoad", resolve));
    await Promise.all([loaded, player.replaceAsync(videoUri)]);
    const bounds = { maxWidth: STILL_SIDE, maxHeight: STILL_SIDE };
    const [frame] = await player.generateThumbnailsAsync([atS], bounds);
    if (!frame) return null;
    const image = await ImageManipulator.manipulate(frame).renderAsync();
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: STILL_QUALITY })).uri;
  } finally {
    player.release();
  }
};
