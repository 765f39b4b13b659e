import { readFile } from "node:fs/promises";
import { Readable } from "node:stream";

import type { Storage } from "../../server/src/services/storage/storage";

export type MemoryStorage = Storage & {
  files: Map<string, Buffer>;
  /** While true, every call fails. */
  down: boolean;
};

export function createMemoryStorage(): MemoryStorage {
  function files(): Map<string, Buffer> {
    if (storage.down) throw new Error("The store is down.");
    return storage.files;
  }
  function keysIn(folder: string): string[] {
    return [...files().keys()].filter((key) => key.startsWith(`${folder}/`));
  }

  const storage: MemoryStorage = {
    files: new Map(),
    down: false,
    put: async (key, bytes) => void files().set(key, Buffer.from(bytes)),
    putFile: async (key, path) => void files().set(key, await readFile(path)),
    size: async (key) => files().get(key)?.length ?? null,
    async read(key, range) {
      const bytes = files().get(key);
      if (!bytes) throw new Error(`There is no file ${key}.`);
      return Readable.from(bytes.subarray(range?.start, range && range.end + 1));
    },
    remove: async (key) => void files().delete(key),
    removeFolder: async (folder) => keysIn(folder).forEach((key) => files().delete(key)),
    async *listFolders(folder) {
      const paths = keysIn(folder).map((key) => key.slice(folder.length + 1).split("/"));
      yield [...new Set(paths.flatMap((segments) => segments.slice(0, -1).slice(0, 1)))];
    },
  };
  return storage;
}
