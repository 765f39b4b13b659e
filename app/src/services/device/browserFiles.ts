import type { OpenFile } from "./takeFiles.types";

/** Long enough for the browser to have started reading the file. */
const REVOKE_AFTER_MS = 60_000;

export function openBlob(blob: Blob): OpenFile {
  const uri = URL.createObjectURL(blob);
  return { uri, close: () => URL.revokeObjectURL(uri) };
}

/** Saves a file to the browser's downloads. */
export function download(file: File): void {
  const { uri, close } = openBlob(file);
  Object.assign(document.createElement("a"), { href: uri, download: file.name }).click();
  setTimeout(close, REVOKE_AFTER_MS);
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
