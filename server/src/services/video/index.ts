export { BadMediaError } from "./bad-media";
export { extractThumbnail, stripMetadata, transcodeForPlayback } from "./convert";
export { FfmpegError, pngInput, runFfmpeg, videoInput } from "./ffmpeg";
export { fingerprintVideo } from "./fingerprint";
export { MINIATURE_SIDE, openMiniatures, openPictures, type Reel, unpackVideo } from "./frames";
export { requireFfmpeg } from "./installation";
export { probeVideo } from "./probe";
