import { once } from "node:events";
import { type IncomingMessage, request, type RequestOptions } from "node:http";
import { buffer } from "node:stream/consumers";

/** `url` is where the test's server listens, and `requests` all that the app has sent it. */
export const testServer = { url: "", requests: [] as string[] };

/** The same path on the test's server. The app is built with an address that does not exist. */
export function onTestServer(url: string): string {
  return url.replace(/^\w+:\/\/[^/]+/, testServer.url);
}

export async function relay(
  url: string,
  { body, ...options }: RequestOptions & { body?: Buffer | string },
): Promise<{ status?: number; body: Buffer }> {
  testServer.requests.push(url);
  const sent = request(onTestServer(url), options).end(body);
  const [answer] = (await once(sent, "response")) as [IncomingMessage];
  return { status: answer.statusCode, body: await buffer(answer) };
}
