import { createWriteStream } from "node:fs";
import type { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";

/** Both ends are included. */
export type ByteRange = { start: number; end: number };

/** Files under keys such as `lifts/<id>/video.mp4`. A write is whole and durable, or absent. */
export type Storage = {
  put(key: string, bytes: Uint8Array): Promise<void>;
  putFile(key: string, path: string): Promise<void>;
  /** Null where there is no such file. */
  size(key: string): Promise<number | null>;
  /** Rejects where there is no such file. */
  read(key: string, range?: ByteRange): Promise<Readable>;
  remove(key: string): Promise<void>;
  removeFolder(folder: string): Promise<void>;
  /** The names of the folders directly inside one, a batch at a time. */
  listFolders(folder: string): AsyncIterable<string[]>;
};

export async function downloadFile(storage: Storage, key: string, path: string): Promise<void> {
  await pipeline(await storage.read(key), createWriteStream(path));
}
