/** A phone has no wheel. */
export const SCROLL_FROM_MARGINS: object = {};
