import sharp, { type ResizeOptions } from "sharp";

const MAX_PIXELS = 64_000_000;

sharp.cache(false);
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({ operation: ["VipsForeignLoadJpeg", "VipsForeignLoadPng", "VipsForeignLoadWebp"] });

export const READABLE_PICTURES = `a JPEG, PNG or WebP picture of up to ${MAX_PIXELS / 1e6} megapixels`;

/** An upright JPEG with none of the original's metadata; null where that cannot be read. */
export function cleanPicture(source: Buffer | string, size: ResizeOptions): Promise<Buffer | null> {
  if (source.length === 0) return Promise.resolve(null);
  return sharp(source, { limitInputPixels: MAX_PIXELS, failOn: "truncated", autoOrient: true })
    .resize(size)
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(() => null);
}
