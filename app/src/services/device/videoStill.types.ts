export const STILL_SIDE = 720;
export const STILL_QUALITY = 0.8;

/** The URI of a JPEG of one frame, or null where the video has none to give. */
export type VideoStill = (videoUri: string, atS: number) => Promise<string | null>;
