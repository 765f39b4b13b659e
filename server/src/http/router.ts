import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";

import { type Response, Router } from "express";

import type { Context } from "../context";
import { admit } from "./access";
import { readInput } from "./input";
import type { FileReply, Route } from "./route";

async function sendFile(response: Response, mediaType: string, reply: FileReply): Promise<void> {
  const { body, filename, status = 200, headers = {} } = reply;
  if (filename) response.attachment(filename);
  response.status(status).type(mediaType).set(headers);
  if (typeof body === "string") return void response.end(body);
  await pipeline(body, response).catch((error: NodeJS.ErrnoException) => {
    // Players hang up whenever they seek.
    if (error.code !== "ERR_STREAM_PREMATURE_CLOSE") throw error;
  });
}

/** Mounts the routes, each behind its endpoint's access rule and schemas. */
export function createRouter(ctx: Context, routes: Route[]): Router {
  const router = Router();
  for (const { endpoint, handle, status } of routes) {
    router[endpoint.method](endpoint.path, async (request, response) => {
      response.set("Cache-Control", "no-store");
      const viewer = await admit(ctx, request, endpoint.access);
      const reply = await handle(ctx, { ...(await readInput(endpoint, request)), viewer, request });

      if (endpoint.produces) await sendFile(response, endpoint.produces, reply as FileReply);
      else if (reply instanceof Readable) await sendFile(response, "json", { body: reply });
      else if (!endpoint.response) response.status(204).end();
      else response.status(status?.(reply) ?? 200).json(endpoint.response.parse(reply));
    });
  }
  return router;
}
