import type { FormFile } from "@/services/api/client";

/** A browser opens its share sheet only straight after a tap, and some have none. */
export type ShareSheet = "anyTime" | "onTap" | "none";

/** `offered` says that the share sheet opened; what was done in it is not told. */
export type ShareOutcome = "offered" | "downloaded";

export type SharedMedia = {
  kind: "video" | "picture";
  /** On this device. */
  uri: string;
  /** The file's name without its extension, where the platform lets it be named. */
  stem: string;
};

export type SharedText = { name: string; mimeType: string; text: string };

/** A picture of a view: its URI to show or share, and its file to upload. */
export type Snapshot = { uri: string; file: FormFile };
