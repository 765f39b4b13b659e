import { pipeline } from "node:stream/promises";

import type { Endpoint } from "@sidejudge/core";
import { type Request, type Response, Router } from "express";
import type { z } from "zod";

import type { Context } from "../context";
import { admit } from "./access";
import { readForm, readJson } from "./body";
import { invalid } from "./errors";
import type { FileReply, Route } from "./route";

function parse(schema: z.ZodType | undefined, input: unknown): unknown {
  const result = schema?.safeParse(input);
  if (!result?.error) return result?.data;
  const fields = new Map<string, string>();
  for (const { path, message } of result.error.issues) {
    if (path.length === 0) throw invalid(message);
    const field = String(path[0]);
    if (!fields.has(field)) fields.set(field, message);
  }
  throw invalid(Object.fromEntries(fields));
}

async function readInput(endpoint: Endpoint, request: Request): Promise<object> {
  const input = {
    params: parse(endpoint.params, request.params),
    query: parse(endpoint.query, request.query),
    body: endpoint.body && parse(endpoint.body, await readJson(request)),
  };
  if (!endpoint.form) return input;
  const { fields, file } = await readForm(request, endpoint.form);
  return { ...input, fields: parse(endpoint.form.fields, fields), file };
}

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
      else if (!endpoint.response) response.status(204).end();
      else response.status(status?.(reply) ?? 200).json(endpoint.response.parse(reply));
    });
  }
  return router;
}
