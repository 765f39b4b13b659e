import { createStore, delMany, get, set } from "idb-keyval";

import { blobAtUrl, openBlob } from "./browserFiles";
import { sha256Hex } from "./sha256";
import type { TakeFiles } from "./takeFiles.types";

const store = createStore("sidejudge-takes", "files");

function blobAt(path: string): Promise<Blob | undefined> {
  return get<Blob>(path, store);
}

export const takeFiles: TakeFiles = {
  async adopt(uri, path) {
    await set(path, await blobAtUrl(uri), store);
    // Without this a browser that runs short of space may clear the site's data.
    void navigator.storage.persist();
  },

  writeText: (path, text) => set(path, new Blob([text]), store),

  async readText(path) {
    return (await blobAt(path))?.text() ?? null;
  },

  async sizeOf(path) {
    return (await blobAt(path))?.size ?? 0;
  },

  async withChunk(path, { offset, length }, send) {
    const blob = await blobAt(path);
    if (!blob) throw new Error(`${path} is not in this browser's storage.`);
    const bytes = new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
    return send({ sha256: await sha256Hex(bytes), file: new Blob([bytes]) });
  },

  async open(path) {
    const blob = await blobAt(path);
    return blob ? openBlob(blob) : null;
  },

  remove: (paths) => delMany(paths, store),

  async freeBytes() {
    const { quota, usage = 0 } = await navigator.storage.estimate();
    return quota === undefined ? null : quota - usage;
  },
};
