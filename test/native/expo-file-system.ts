// Throws where the library's native code does: a missing source or folder, an existing target.
import path from "node:path";

import { relay } from "./relay";

/** The phone's files by URI. */
export const disk = new Map<string, Uint8Array>();
const folders = new Set<string>();
export const device = { container: "file:///app/1", freeBytes: 64e9 };

/** iOS moves an app's files to a new folder when the app is updated. */
export function moveContainer(to: string): void {
  for (const [uri, bytes] of [...disk]) {
    disk.delete(uri);
    disk.set(uri.replace(device.container, to), bytes);
  }
  device.container = to;
}

type Place = string | { uri: string };
type Relocation = { overwrite?: boolean };

function join(places: Place[]): string {
  return places.map((place) => (typeof place === "string" ? place : place.uri)).join("/");
}

export const Paths = {
  get document(): { uri: string } {
    return { uri: `${device.container}/Documents` };
  },
  get cache(): { uri: string } {
    return { uri: `${device.container}/Caches` };
  },
  get availableDiskSpace(): number {
    return device.freeBytes;
  },
  basename: path.posix.basename,
  extname: path.posix.extname,
};

export const FileMode = { ReadOnly: "r" };

type Handle = { offset: number; readBytes(length: number): Uint8Array; close(): void };

export class File {
  uri: string;

  constructor(...places: Place[]) {
    this.uri = join(places);
    if (!this.uri.startsWith("file:///")) throw new Error(`${this.uri} is not a file URI.`);
  }

  static async downloadFileAsync(
    url: string,
    to: File,
    options: { idempotent?: boolean },
  ): Promise<File> {
    const { status, body } = await relay(url, {});
    if (status !== 200) throw new Error(`The download failed with status ${status}.`);
    to.receive(body, { overwrite: options.idempotent });
    return to;
  }

  get exists(): boolean {
    return disk.has(this.uri);
  }

  get size(): number {
    return disk.get(this.uri)?.length ?? 0;
  }

  get name(): string {
    return path.posix.basename(this.uri);
  }

  get parentDirectory(): { uri: string; create(): void } {
    const uri = path.posix.dirname(this.uri);
    return { uri, create: () => void folders.add(uri) };
  }

  bytesSync(): Uint8Array {
    const bytes = disk.get(this.uri);
    if (!bytes) throw new Error(`${this.uri} does not exist.`);
    return bytes;
  }

  async text(): Promise<string> {
    return Buffer.from(this.bytesSync()).toString();
  }

  write(content: string | Uint8Array): void {
    const folder = this.parentDirectory.uri;
    if (![...folders, Paths.cache.uri, Paths.document.uri].includes(folder)) {
      throw new Error(`${folder} does not exist.`);
    }
    disk.set(this.uri, Buffer.from(content));
  }

  open(): Handle {
    const bytes = this.bytesSync();
    return {
      offset: 0,
      readBytes(length) {
        return bytes.subarray(this.offset, (this.offset += length));
      },
      close() {},
    };
  }

  async copy(to: File, options: Relocation = {}): Promise<void> {
    to.receive(this.bytesSync(), options);
  }

  async move(to: File, options: Relocation = {}): Promise<void> {
    await this.copy(to, options);
    this.delete();
    this.uri = to.uri;
  }

  delete(): void {
    if (!disk.delete(this.uri)) throw new Error(`${this.uri} does not exist.`);
  }

  private receive(bytes: Uint8Array, { overwrite }: Relocation): void {
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists.`);
    this.write(bytes);
  }
}
