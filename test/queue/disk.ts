import { createHash } from "node:crypto";

import type { QueuePorts, TakeStorage } from "@/features/queue/machine/ports";

export function sha256Of(bytes: Uint8Array): string {
  return createHash("sha256").update(bytes).digest("hex");
}

/** What a phone still has after the app is killed. */
export class Disk {
  readonly records = new Map<string, string>();
  /** By path, and by URL for a browser's recording. */
  readonly contents = new Map<string, Buffer>();
  readonly photos: Buffer[] = [];
  /** While true, nothing new can be written. */
  full = false;

  readonly storage: TakeStorage = {
    liftIds: async () => [...this.records.keys()],
    read: async (liftId) => this.records.get(liftId) ?? null,
    write: async (liftId, record) => void this.writable().records.set(liftId, record),
    remove: async (liftId) => void this.records.delete(liftId),
    watch: () => () => {},
  };

  readonly files: QueuePorts["files"] = {
    adopt: async (uri, path) => {
      this.contents.set(path, this.bytesAt(uri));
      this.contents.delete(uri);
    },
    writeText: async (path, text) => void this.writable().contents.set(path, Buffer.from(text)),
    readText: async (path) => this.contents.get(path)?.toString() ?? null,
    sizeOf: async (path) => this.contents.get(path)?.length ?? 0,
    withChunk: async (path, { offset, length }, send) => {
      const bytes = new Uint8Array(this.bytesAt(path).subarray(offset, offset + length));
      return send({ sha256: sha256Of(bytes), file: new Blob([bytes]) });
    },
    remove: async (paths) => paths.forEach((path) => this.contents.delete(path)),
  };

  bytesAt(path: string): Buffer {
    const bytes = this.contents.get(path);
    if (!bytes) throw new Error(`There is no file at ${path}.`);
    return bytes;
  }

  private writable(): this {
    if (this.full) throw new Error("No space left on device.");
    return this;
  }
}
