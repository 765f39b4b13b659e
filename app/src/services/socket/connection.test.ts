import { API, type SocketEvent } from "@sidejudge/core";
import { afterEach, expect, onTestFinished, test, vi } from "vitest";
import { WebSocket } from "ws";

import { keepSocketOpen } from "./connection";
import { appClient } from "../../../../test/app-client";
import type { Member } from "../../../../test/server";
import { serverForFile } from "../../../../test/server/suite";

const server = await serverForFile();

const PATIENTLY = { timeout: 60_000 };

afterEach(() => vi.useRealTimers().unstubAllGlobals());

function connect(member: Member, socketClass: unknown = WebSocket) {
  vi.stubGlobal("WebSocket", socketClass);
  const { api, session, writes } = appClient(server.url, member);
  const events: SocketEvent[] = [];
  const connected: boolean[] = [];
  const stop = keepSocketOpen({
    origin: server.url,
    readSession: async () => session.read(),
    renewSession: api.renewSession,
    onEvent: (event) => events.push(event),
    onConnected: (state) => connected.push(state),
  });
  onTestFinished(stop);
  return { events, connected, writes, stop };
}

test("with an expired token, the socket refreshes it, reconnects and delivers", async () => {
  const lifter = await server.athlete();
  server.advanceClock(24 * 60 * 60 * 1000);
  const { events, connected, writes } = connect(lifter);
  await expect.poll(() => writes.length === 1 && connected.at(-1), PATIENTLY).toBe(true);

  // The server listens only once it has checked the token, just after the socket opens.
  await vi.waitFor(async () => {
    await (await server.athlete()).call(API.follow, { params: { id: lifter.id } });
    expect(events[0]).toMatchObject({ type: "notification.new", notification: { type: "follow" } });
  }, PATIENTLY);
});

test("a sign-in that is ended elsewhere ends here too", async () => {
  const lifter = await server.athlete();
  const { connected, writes } = connect(lifter);
  await expect.poll(() => connected, PATIENTLY).toEqual([true]);

  await lifter.call(API.deleteAccount);

  await expect.poll(() => writes, PATIENTLY).toEqual([null]);
});

test("the wait between tries doubles up to 30 s, and stopping ends them", async () => {
  const lifter = await server.athlete();
  vi.useFakeTimers();
  const triedAt: number[] = [];
  class UnreachableSocket {
    onclose = (_: { code: number }) => {};
    constructor() {
      triedAt.push(Date.now());
      queueMicrotask(() => this.onclose({ code: 1006 }));
    }
    close() {}
  }
  const { stop } = connect(lifter, UnreachableSocket);

  await vi.advanceTimersByTimeAsync(120_000);
  [1, 2, 4, 8, 16, 30, 30].forEach((longestS, index) => {
    const waitS = (triedAt[index + 1]! - triedAt[index]!) / 1000;
    expect(waitS).toBeGreaterThanOrEqual(longestS / 2);
    expect(waitS).toBeLessThanOrEqual(longestS);
  });

  stop();
  const tries = triedAt.length;
  await vi.advanceTimersByTimeAsync(120_000);
  expect(triedAt).toHaveLength(tries);
});

test("a socket that opens after it was stopped, as on Android, is closed and not reported", async () => {
  const socket = { close: vi.fn(), onopen() {} };
  const LateSocket = vi.fn(function () {
    return socket;
  });
  const { connected, stop } = connect(await server.athlete(), LateSocket);
  await vi.waitFor(() => expect(LateSocket).toHaveBeenCalled(), PATIENTLY);
  stop();
  socket.close.mockClear();

  socket.onopen();

  expect(socket.close).toHaveBeenCalledOnce();
  expect(connected).toEqual([false]);
});
