import { openAsBlob } from "node:fs";
import { Readable } from "node:stream";
import { ReadableStream } from "node:stream/web";

import { S3mini, S3ServiceError } from "s3mini";

import type { Storage } from "./storage";
import type { Config } from "../../config";
import { OperatorError } from "../../operator-error";

const LIST_BATCH = 1000;
const ANSWER_WITHIN_MS = 30_000;

/** Limits the wait for an answer, but not its body, which a slow viewer may read for long. */
async function fetchPromptly(...[url, init]: Parameters<typeof fetch>): Promise<Response> {
  const patience = new AbortController();
  const timer = setTimeout(() => patience.abort(), ANSWER_WITHIN_MS);
  // With no redirect or prompt to send it again for, fetch keeps no second copy of the body.
  const once = { redirect: "error", window: null, duplex: "half" } as const;
  return fetch(url, { ...init, ...once, signal: patience.signal }).finally(() =>
    clearTimeout(timer),
  );
}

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
      // As a stream, which fetch sends without first copying it.
      const body = ReadableStream.from([bytes]) as globalThis.ReadableStream;
      await bucket.putObject(key, body, undefined, undefined, undefined, bytes.length);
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
    fetch: fetchPromptly,
  });
  const usable = await bucket.bucketExists().catch((error: unknown) => {
    throw OperatorError.from(error, "Cannot reach the store at S3_URL");
  });
  if (!usable) throw new OperatorError("The bucket at S3_URL is missing, or refuses these keys.");
  return storageIn(bucket);
}
