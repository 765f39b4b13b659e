export type Range = { readonly min: number; readonly max: number };

const KIB = 1024;
const MIB = 1024 * KIB;

/** What the app and the server both enforce. Text lengths count code points. */
export const LIMITS = {
  weightKg: { min: 1, max: 600 },
  bodyweightKg: { min: 30, max: 250 },
  heightCm: { min: 100, max: 250 },
  reps: { min: 1, max: 10 },

  password: { min: 8, max: 200 },
  displayName: { min: 3, max: 30 },
  town: { min: 1, max: 80 },
  gymName: { min: 2, max: 80 },
  caption: { min: 1, max: 500 },
  comment: { min: 1, max: 500 },
  reportReason: { min: 1, max: 500 },
  search: { min: 1, max: 80 },

  magicLinkMinutes: 10,

  takeS: 90,
  /** A recorder told to stop at the cap can run a little over it. */
  videoS: 93,
  videoPixels: 4096 * 2176,
  poseFrames: 6000,

  chunkBytes: 512 * KIB,
  videoBytes: 400 * MIB,
  thumbnailBytes: 2 * MIB,
  landmarksBytes: 24 * MIB,
  imageBytes: 12 * MIB,
} as const;
