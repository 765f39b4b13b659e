export { BadMediaError } from "./bad-media";
export { extractThumbnail, stripMetadata, transcodeForPlayback } from "./convert";
export { pngInput, requireFfmpeg, runFfmpeg, videoInput } from "./ffmpeg";
export { fingerprintVideo } from "./fingerprint";
export { MINIATURE_SIDE, openMiniatures, openPictures, type Reel, unpackVideo } from "./frames";
export { probeVideo } from "./probe";
