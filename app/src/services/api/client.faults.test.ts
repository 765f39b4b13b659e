import { once } from "node:events";
import { createServer, type RequestListener, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";

import { API } from "@sidejudge/core";
import { type AxiosProgressEvent, CanceledError } from "axios";
import { afterEach, expect, onTestFinished, test, vi } from "vitest";

import { untilStalled } from "./transport";
import { appClient } from "../../../../test/app-client";
import { sessionOf } from "../../../../test/native/account";

afterEach(() => vi.useRealTimers());

async function clientOf(answer: RequestListener) {
  const server = createServer(answer).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => server.close().closeAllConnections());
  return appClient(`http://127.0.0.1:${(server.address() as AddressInfo).port}`, sessionOf());
}

function refuse(response: ServerResponse, status: number) {
  response.writeHead(status).end(JSON.stringify({ error: { code: "refused", message: "No." } }));
}

test.each<[string, (response: ServerResponse) => void, string]>([
  ["a cut connection", (response) => response.destroy(), "offline"],
  ["a broken server", (response) => refuse(response, 500), "server"],
  ["a rate limit", (response) => refuse(response, 429), "refused"],
  ["a Wi-Fi portal's page", (response) => response.end("<h1>Welcome</h1>"), "server"],
  ["a proxy's own 401", (response) => response.writeHead(401).end("Who are you?"), "refused"],
])("a refresh that meets %s leaves the user signed in", async (_, answerRefresh, kind) => {
  const { api, writes } = await clientOf((request, response) =>
    request.url === API.refreshSession.path ? answerRefresh(response) : refuse(response, 401),
  );
  await expect(api.callApi(API.getMe)).rejects.toMatchObject({ kind });
  expect(writes).toEqual([]);
});

test("an upload times out 15 s after its buffered bytes should have left, however long it has run", async () => {
  vi.useFakeTimers();
  const failure = vi.fn();
  let advance = () => {};
  untilStalled({}, ({ signal, onUploadProgress }) => {
    advance = () => onUploadProgress?.({ loaded: 8000 } as AxiosProgressEvent);
    return new Promise((_, reject) =>
      signal?.addEventListener?.("abort", () => reject(new CanceledError())),
    );
  }).catch(failure);

  for (let step = 0; step < 5; step++) {
    advance();
    await vi.advanceTimersByTimeAsync(15_999);
  }
  expect(failure).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(16_000);
  expect(failure).toHaveBeenCalledWith(expect.objectContaining({ kind: "timeout" }));
});
