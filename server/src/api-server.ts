import { once } from "node:events";
import { createServer, type Server } from "node:http";

import type { Pool } from "pg";

import { createApp } from "./app";
import type { Context } from "./context";
import { localOrigin } from "./http/origin";
import { OperatorError } from "./operator-error";
import { attachSockets } from "./socket/server";
import { RequestOrHandshake } from "./socket/upgrade";

/** Longer than proxies keep a connection, so that they never reuse one that is being closed. */
const KEEP_ALIVE_MS = 125_000;
const FINISH_WITHIN_MS = 8000;

export type ApiServer = { url: string; close(): Promise<void> };

/** Takes no more requests, and lets those under way finish. */
async function drain(server: Server): Promise<void> {
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => server.closeAllConnections(), FINISH_WITHIN_MS);
  await once(server.close(), "close");
  clearInterval(sweep);
  clearTimeout(deadline);
}

/** Serves the API, the socket and the web app. */
export async function startApiServer(ctx: Context, pool: Pool): Promise<ApiServer> {
  const { HOST, PORT } = ctx.config;
  const options = { keepAliveTimeout: KEEP_ALIVE_MS, IncomingMessage: RequestOrHandshake };
  const server = createServer(options, createApp(ctx));
  const closeSockets = await attachSockets(ctx, server, pool);
  try {
    await once(server.listen(PORT, HOST), "listening");
  } catch (error) {
    closeSockets();
    throw OperatorError.from(error, "Cannot serve on this HOST and PORT");
  }

  return {
    url: localOrigin(server),
    close() {
      closeSockets();
      return drain(server);
    },
  };
}
