import { randomBytes } from "node:crypto";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { buffer, text } from "node:stream/consumers";

import { afterAll, describe, expect, test } from "vitest";

import { createFolderStorage } from "./folder";
import { openS3Storage } from "./s3";
import type { Storage } from "./storage";
import { createMemoryStorage } from "../../../../test/server/memory-storage";
import { findSeaweedFs, startSeaweedFs } from "../../../../test/services/seaweedfs";
import { dirForFile } from "../../../../test/services/temporary-dir";
import { readConfig } from "../../config";

const dir = dirForFile();
const weed = await findSeaweedFs();
const store = weed ? await startSeaweedFs(weed) : undefined;
afterAll(() => store?.stop());

function openBucket(changes = {}) {
  const settings = { ...store!.settings, ...changes };
  return openS3Storage(settings.S3_URL, readConfig(settings));
}

const STORES = {
  "a folder": createFolderStorage(join(dir, "media")),
  "SeaweedFS, where it can be installed": store && (await openBucket()),
  "the tests' own store": createMemoryStorage(),
};

for (const [name, storage] of Object.entries(STORES) as [string, Storage][]) {
  describe.runIf(storage)(name, () => {
    async function foldersIn(folder: string) {
      const names: string[] = [];
      for await (const batch of storage.listFolders(folder)) names.push(...batch);
      return names.sort();
    }

    test("gives back the last thing put under a key, whole or by range", async () => {
      await storage.put("a/1/file", Buffer.from("first"));
      await storage.put("a/1/file", Buffer.from("..0123456789").subarray(2));

      expect(await storage.size("a/1/file")).toBe(10);
      expect(await text(await storage.read("a/1/file"))).toBe("0123456789");
      expect(await text(await storage.read("a/1/file", { start: 0, end: 0 }))).toBe("0");
      expect(await text(await storage.read("a/1/file", { start: 7, end: 9 }))).toBe("789");
    });

    test.each([1, 17 * 2 ** 20])("takes a local file of %i bytes", async (size) => {
      const bytes = randomBytes(size);
      await writeFile(join(dir, "local"), bytes);

      await storage.putFile("b/1/file", join(dir, "local"));

      expect(bytes.equals(await buffer(await storage.read("b/1/file")))).toBe(true);
    });

    test("has no size and no content for a missing file, which is safe to remove", async () => {
      await storage.remove("c/1/file");
      await storage.removeFolder("c/1");

      expect(await storage.size("c/1/file")).toBeNull();
      await expect(storage.read("c/1/file")).rejects.toThrow();
      expect(await foldersIn("c")).toEqual([]);
    });

    test("lists and removes folders, without touching one whose name starts the same", async () => {
      const keys = ["d/1/x", "d/1/y", "d/10/x", "d/10/y", "d/file"];
      for (const key of keys) await storage.put(key, Buffer.from("."));
      expect(await foldersIn("d")).toEqual(["1", "10"]);

      await storage.removeFolder("d/1");
      await storage.remove("d/10/y");

      expect(await Promise.all(keys.map(storage.size))).toEqual([null, null, 1, null, 1]);
    });
  });
}

test.runIf(store)("wrong S3 keys are reported at start", async () => {
  await expect(openBucket({ S3_SECRET_ACCESS_KEY: "wrong" })).rejects.toThrow(/refuses these keys/);
});

test.runIf(store)("a store that is down is not taken for an empty one", async () => {
  const storage = await openBucket();
  await store!.crash();

  await expect(storage.size("a/1/file")).rejects.toThrow();
  await expect(storage.put("a/1/file", Buffer.from("."))).rejects.toThrow();
  await expect(storage.removeFolder("a/1")).rejects.toThrow();
});
