import { Platform } from "react-native";

/** Sharp at 720p, and a set of 30 seconds is 11 MB to send from a gym. */
export const VIDEO_BITS_PER_S = 3_000_000;

/** iOS records QuickTime. Named .mp4, a take of over 10 s plays without its sound or its end. */
export const VIDEO_EXTENSION = Platform.OS === "ios" ? "mov" : "mp4";
