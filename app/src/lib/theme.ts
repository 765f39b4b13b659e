// The tokens are JSON so that Tailwind, the Expo config and the icon script read the same values.
import tokens from "./tokens.json";

export const COLORS = tokens.colors;
export type Tone = keyof typeof COLORS;

export const FONTS = tokens.fonts;

export const MOTION = tokens.motion;
