import { openAsBlob } from "node:fs";
import { Readable } from "node:stream";
import type { ReadableStream } from "node:stream/web";

import { S3mini, S3ServiceError } from "s3mini";

import { leanFetch } from "./lean-fetch";
import type { Storage } from "./storage";
import type { Config } from "../../config";
import { OperatorError } from "../../operator-error";

const LIST_BATCH = 1000;

async function* listKeys(
  bucket: S3mini,
  folder: string,
  options: { delimiter?: "/" } = {},
): AsyncIterable<string[]> {
  let token: string | undefined;
  do {
    const page = await bucket.listObjectsPaged("/", `${folder}/`, LIST_BATCH, token, options);
    yield page?.objects?.map((object) => object.Key) ?? [];
    token = page?.nextContinuationToken;
  } while (token);
}

function storageIn(bucket: S3mini): Storage {
  return {
    async put(key, bytes) {
      await bucket.putObject(key, bytes);
    },
    async putFile(key, path) {
      await bucket.putAnyObject(key, await openAsBlob(path));
    },
    async size(key) {
      try {
        return await bucket.getContentLength(key);
      } catch (error) {
        const { cause } = error as Error;
        if (cause instanceof S3ServiceError && cause.status === 404) return null;
        throw error;
      }
    },
    async read(key, range) {
      const { body } = await bucket.getObjectRaw(key, !range, range?.start, range && range.end + 1);
      return Readable.fromWeb(body as ReadableStream);
    },
    async remove(key) {
      await bucket.deleteObject(key);
    },
    async removeFolder(folder) {
      for await (const keys of listKeys(bucket, folder)) {
        const removed = await bucket.deleteObjects(keys);
        if (removed.includes(false)) throw new Error(`The store kept some files of ${folder}.`);
      }
    },
    async *listFolders(folder) {
      for await (const keys of listKeys(bucket, folder, { delimiter: "/" })) {
        const folders = keys.filter((key) => key.endsWith("/"));
        yield folders.map((key) => key.slice(folder.length + 1, -1));
      }
    },
  };
}

export async function openS3Storage(endpoint: string, config: Config): Promise<Storage> {
  const bucket = new S3mini({
    endpoint,
    region: config.S3_REGION,
    accessKeyId: config.S3_ACCESS_KEY_ID,
    secretAccessKey: config.S3_SECRET_ACCESS_KEY,
    fetch: leanFetch,
  });
  const usable = await bucket.bucketExists().catch((error: unknown) => {
    throw OperatorError.from(error, "Cannot reach the store at S3_URL");
  });
  if (!usable) throw new OperatorError("The bucket at S3_URL is missing, or refuses these keys.");
  return storageIn(bucket);
}
