import type { OpenFile } from "./takeFiles.types";

/** A browser goes on reading after a download's click, and after a video has left the page. */
const REVOKE_AFTER_MS = 60_000;

export function openBlob(blob: Blob): OpenFile {
  const uri = URL.createObjectURL(blob);
  return { uri, close: () => void setTimeout(() => URL.revokeObjectURL(uri), REVOKE_AFTER_MS) };
}

/** Saves a file to the browser's downloads. */
export function download(file: File): void {
  const { uri, close } = openBlob(file);
  Object.assign(document.createElement("a"), { href: uri, download: file.name }).click();
  close();
}

/** What lies behind a `blob:` or `data:` URL. */
export async function blobAtUrl(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Browsers record MP4 or WebM, so the media's type gives the file its extension. */
export async function mediaFileAt(uri: string, stem: string): Promise<File> {
  const blob = await blobAtUrl(uri);
  const [kind, format] = blob.type.split(/[/;]/);
  return new File([blob], `${stem}.${format}`, { type: `${kind}/${format}` });
}
