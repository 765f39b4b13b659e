import axios from "axios";

import { blobAtUrl, download, mediaFileAt, openBlob } from "./browserFiles";
import type { SharedMedia, SharedText, ShareOutcome, ShareSheet } from "./sharing.types";
import type { OpenFile } from "./takeFiles.types";

function canShare(file: File): boolean {
  return "canShare" in navigator && navigator.canShare({ files: [file] });
}

/** Closing the sheet is no failure. A browser that will not open it still gives a download. */
function openSheet(file: File): Promise<boolean> {
  return navigator.share({ files: [file] }).then(
    () => true,
    (error: Error) => error.name === "AbortError",
  );
}

async function share(file: File): Promise<ShareOutcome> {
  if (canShare(file) && (await openSheet(file))) return "offered";
  download(file);
  return "downloaded";
}

export function shareSheet(): ShareSheet {
  return canShare(new File([], "lift.mp4", { type: "video/mp4" })) ? "onTap" : "none";
}

export async function fetchVideo(
  url: string,
  _stem: string,
  signal: AbortSignal,
): Promise<OpenFile> {
  const { data } = await axios.get<Blob>(url, { responseType: "blob", signal });
  return openBlob(data);
}

/** Into memory, since Safari cannot read a blob that has been deleted from IndexedDB. */
export async function copyVideo(uri: string): Promise<OpenFile> {
  const stored = await blobAtUrl(uri);
  return openBlob(new Blob([await stored.arrayBuffer()], { type: stored.type }));
}

export async function shareMedia({ uri, stem }: SharedMedia): Promise<ShareOutcome> {
  return share(await mediaFileAt(uri, stem));
}

export function shareText({ name, mimeType, text }: SharedText): Promise<ShareOutcome> {
  return share(new File([text], name, { type: mimeType }));
}
