import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { SharedMedia, SharedText, ShareOutcome, ShareSheet } from "./sharing.types";
import type { OpenFile } from "./takeFiles.types";

const MIME_TYPES = { video: "video/mp4", picture: "image/png" };

/** The app that a file was shared to may still be reading it, so the system is left to clear it. */
function leftInCache({ uri }: { uri: string }): OpenFile {
  return { uri, close() {} };
}

export function shareSheet(): ShareSheet {
  return "anyTime";
}

/** Brings a video to this device, since a share sheet takes files and not addresses. */
export async function fetchVideo(
  url: string,
  stem: string,
  signal: AbortSignal,
): Promise<OpenFile> {
  const target = new File(Paths.cache, `${stem}.mp4`);
  return leftInCache(await File.downloadFileAsync(url, target, { idempotent: true, signal }));
}

/** A passing copy of a video on this device. Each takes the place of the last. */
export async function copyVideo(uri: string): Promise<OpenFile> {
  const target = new File(Paths.cache, `sidejudge-lift${Paths.extname(uri)}`);
  await new File(uri).copy(target, { overwrite: true });
  return leftInCache(target);
}

export async function shareMedia({ kind, uri }: SharedMedia): Promise<ShareOutcome> {
  await shareAsync(uri, { mimeType: MIME_TYPES[kind] });
  return "offered";
}

export async function shareText({ name, mimeType, text }: SharedText): Promise<ShareOutcome> {
  const file = new File(Paths.cache, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType });
  return "offered";
}
