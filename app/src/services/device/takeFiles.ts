import { File, FileMode, Paths } from "expo-file-system";

import { sha256Hex } from "./sha256";
import type { TakeFiles } from "./takeFiles.types";

export function fileAt(path: string): File {
  return new File(Paths.document, path);
}

function roomFor(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Through a handle, because `File.slice` reads the whole file. */
function readSpan(file: File, offset: number, length: number): Uint8Array<ArrayBuffer> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export const takeFiles: TakeFiles = {
  async adopt(uri, path) {
    await new File(uri).move(roomFor(fileAt(path)));
  },

  async writeText(path, text) {
    const unfinished = new File(Paths.cache, `${Paths.basename(path)}.part`);
    unfinished.write(text);
    await unfinished.move(roomFor(fileAt(path)), { overwrite: true });
  },

  async readText(path) {
    const file = fileAt(path);
    return file.exists ? file.text() : null;
  },

  async sizeOf(path) {
    const file = fileAt(path);
    return file.exists ? file.size : 0;
  },

  /** React Native streams a form's file from disk, but would base64-encode bytes in JavaScript. */
  async withChunk(path, { offset, length }, send) {
    const bytes = readSpan(fileAt(path), offset, length);
    const piece = new File(Paths.cache, `${Paths.basename(path)}.${offset}`);
    piece.write(bytes);
    try {
      const file = { uri: piece.uri, name: piece.name, type: "application/octet-stream" };
      return await send({ sha256: await sha256Hex(bytes), file });
    } finally {
      if (piece.exists) piece.delete();
    }
  },

  async open(path) {
    const file = fileAt(path);
    return file.exists ? { uri: file.uri, close() {} } : null;
  },

  async remove(paths) {
    for (const file of paths.map(fileAt)) if (file.exists) file.delete();
  },

  async freeBytes() {
    return Paths.availableDiskSpace;
  },
};
