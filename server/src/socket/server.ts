import { type IncomingMessage, type Server, STATUS_CODES } from "node:http";
import type { Duplex } from "node:stream";

import type { Pool } from "pg";
import { type WebSocket, WebSocketServer } from "ws";

import type { Context } from "../context";
import { CLOSE, createHub } from "./hub";
import { listen } from "../db/listen";
import { authenticate } from "../features/auth/sessions";
import { EVENTS_CHANNEL } from "../services/events";

const SOCKETS_PER_PROCESS = 20_000;
const PING_EVERY_MS = 30_000;
const GOODBYE_WITHIN_MS = 1000;

function refuse(connection: Duplex, status: number): void {
  const answer = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`;
  connection.end(answer, () => connection.destroy());
}

/** Keeps proxies from closing quiet sockets, and drops those of devices that have gone. */
function keepAlive(sockets: WebSocketServer): NodeJS.Timeout {
  const silent = new WeakSet<WebSocket>();
  return setInterval(() => {
    for (const socket of sockets.clients) {
      if (silent.has(socket)) socket.terminate();
      else socket.once("pong", () => silent.delete(socket)).ping();
      silent.add(socket);
    }
  }, PING_EVERY_MS);
}

/** An app that reconnects also reads what it has missed. */
function askToReconnect(sockets: WebSocketServer): void {
  for (const socket of sockets.clients) {
    socket.close(CLOSE.reconnect);
    setTimeout(() => socket.terminate(), GOODBYE_WITHIN_MS).unref();
  }
}

/** Serves `/ws?token=` with the events of all processes. Resolves to the way to stop. */
export async function attachSockets(ctx: Context, server: Server, pool: Pool): Promise<() => void> {
  const hub = createHub(ctx);
  // Clients only listen.
  const sockets = new WebSocketServer({ noServer: true, maxPayload: 1024 });

  async function upgrade(
    request: IncomingMessage,
    connection: Duplex,
    head: Buffer,
  ): Promise<void> {
    const [path, query] = (request.url ?? "").split("?");
    if (path !== "/ws") return refuse(connection, 404);
    if (sockets.clients.size >= SOCKETS_PER_PROCESS) return refuse(connection, 503);
    const viewer = await authenticate(ctx, new URLSearchParams(query).get("token") ?? "");
    sockets.handleUpgrade(request, connection, head, (socket) => {
      socket.on("error", () => socket.terminate());
      if (viewer) hub.join(viewer.id, { socket, sessionId: viewer.sessionId });
      // Browsers hide the status of a refused handshake, but show a close code.
      else socket.close(CLOSE.signedOut);
    });
  }

  server.on("upgrade", (request, connection, head) => {
    connection.on("error", () => connection.destroy());
    upgrade(request, connection, head).catch((err: unknown) => {
      ctx.log.error({ err }, "Could not open a socket");
      refuse(connection, 503);
    });
  });

  const stopListening = await listen(pool, EVENTS_CHANNEL, {
    onMessage: (payload) => hub.deliver(JSON.parse(payload)),
    onResume: () => askToReconnect(sockets),
  });
  const pings = keepAlive(sockets);

  return () => {
    clearInterval(pings);
    stopListening();
    sockets.close();
    askToReconnect(sockets);
  };
}
