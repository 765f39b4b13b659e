import type { FormFile } from "@/services/api/client";

export type Chunk = { sha256: string; file: FormFile };

/** A URI that a player or the share sheet can read, until `close`. */
export type OpenFile = { uri: string; close(): void };

/** Files that outlive the app's process, by relative path. Each appears whole or not at all. */
export type TakeFiles = {
  /** Takes over the temporary file or the blob at `uri`. */
  adopt(uri: string, path: string): Promise<void>;
  writeText(path: string, text: string): Promise<void>;
  readText(path: string): Promise<string | null>;
  /** 0 for a file that does not exist. */
  sizeOf(path: string): Promise<number>;
  /** Lends out a piece of a file, ready to upload. */
  withChunk<T>(
    path: string,
    span: { offset: number; length: number },
    send: (chunk: Chunk) => Promise<T>,
  ): Promise<T>;
  open(path: string): Promise<OpenFile | null>;
  remove(paths: string[]): Promise<void>;
  /** Null where the device does not tell. */
  freeBytes(): Promise<number | null>;
};
