import http, { type IncomingMessage } from "node:http";
import https from "node:https";
import { text } from "node:stream/consumers";
import { ReadableStream } from "node:stream/web";

const ANSWER_WITHIN_MS = 30_000;
/** A paused player leaves a video half read, and asks again when it goes on. */
const UNREAD_FOR_MS = 5 * 60_000;

type HeaderMap = Record<string, string>;

async function send(url: URL, { method, headers, body }: RequestInit): Promise<IncomingMessage> {
  const content = body instanceof Blob ? await body.arrayBuffer() : body;
  const options = { method, headers: headers as HeaderMap, timeout: ANSWER_WITHIN_MS };
  return new Promise((resolve, reject) => {
    const request = (url.protocol === "https:" ? https : http).request(url, options, resolve);
    request
      .on("timeout", () => request.destroy(new Error("The store has gone quiet.")))
      .on("error", reject)
      .end(content instanceof ArrayBuffer ? Buffer.from(content) : content);
  });
}

/**
 * As much of `fetch` as the S3 client uses. Node's own copies every body and compiles a parser,
 * which adds tens of megabytes to a process that is taking uploads.
 */
export const leanFetch: typeof fetch = async (url, init = {}) => {
  const answer = await send(new URL(String(url)), init);
  const head = { status: answer.statusCode, headers: answer.headers as HeaderMap };
  // Read here, since an answer that nobody reads would keep its connection.
  if (init.method !== "GET") return new Response((await text(answer)) || null, head);
  return new Response(
    ReadableStream.from(answer.setTimeout(UNREAD_FOR_MS)) as Response["body"],
    head,
  );
};
