/** A phone's stack keeps a covered screen laid out by itself. */
export const COVERED_SCREENS = {};
