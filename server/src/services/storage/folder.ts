import { randomUUID } from "node:crypto";
import { copyFile, mkdir, open, opendir, rename, rm, stat, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";

import type { Storage } from "./storage";

const LIST_BATCH = 1000;

async function flush(path: string, flags: "r" | "r+"): Promise<void> {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

/** Writes beside the file and then moves it in, so that it is whole on the disk or absent. */
export async function writeWhole(
  path: string,
  write: (draft: string) => Promise<void>,
): Promise<void> {
  const draft = `${path}.${randomUUID()}.draft`;
  await mkdir(dirname(path), { recursive: true });
  try {
    await write(draft);
    await flush(draft, "r+");
    await rename(draft, path);
  } catch (error) {
    await rm(draft, { force: true });
    throw error;
  }
  // Windows cannot flush a folder.
  if (process.platform !== "win32") await flush(dirname(path), "r");
}

export function createFolderStorage(root: string): Storage {
  return {
    put: (key, bytes) => writeWhole(join(root, key), (draft) => writeFile(draft, bytes)),
    putFile: (key, path) => writeWhole(join(root, key), (draft) => copyFile(path, draft)),
    async size(key) {
      try {
        return (await stat(join(root, key))).size;
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === "ENOENT") return null;
        throw error;
      }
    },
    read: async (key, range) => (await open(join(root, key))).createReadStream(range),
    remove: (key) => rm(join(root, key), { force: true }),
    removeFolder: (folder) => rm(join(root, folder), { recursive: true, force: true }),
    async *listFolders(folder) {
      await mkdir(join(root, folder), { recursive: true });
      const names: string[] = [];
      for await (const entry of await opendir(join(root, folder))) {
        if (entry.isDirectory()) names.push(entry.name);
        if (names.length === LIST_BATCH) yield names.splice(0);
      }
      yield names;
    },
  };
}
