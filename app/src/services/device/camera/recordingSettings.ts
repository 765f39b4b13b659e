/** Sharp at 720p, and a set of 30 seconds is 11 MB to send from a gym. */
export const VIDEO_BITS_PER_S = 3_000_000;
