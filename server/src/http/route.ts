import type { Readable } from "node:stream";

import type { Endpoint, ParsedRequestOf, ResponseOf } from "@sidejudge/core";
import type { Request } from "express";
import type { z } from "zod";

import type { Context } from "../context";

/** Whose eyes a request is answered for. */
export type Viewer = { id: string; isModerator: boolean };

export type SignedInViewer = Viewer & { sessionId: string; onboarded: boolean };

/** The answer of a route that `produces` a file. */
export type FileReply = {
  body: Readable | string;
  /** Makes browsers save the file, under this name. */
  filename?: string;
  status?: number;
  headers?: Record<string, string>;
};

type FormOf<E extends Endpoint> = E extends { form: { fields: infer Fields } }
  ? { fields: z.output<Fields>; file: Buffer | null }
  : unknown;

export type RouteInput<E extends Endpoint> = ParsedRequestOf<E> &
  FormOf<E> & {
    viewer: E["access"] extends "public" | "signedUrl" ? null : SignedInViewer;
    request: Request;
  };

/** A stream is JSON that was stored in the form of the response, and is sent unread. */
type ReplyOf<E extends Endpoint> = E extends { produces: string }
  ? FileReply
  : ResponseOf<E> | Readable;

export type Route = {
  endpoint: Endpoint;
  handle(ctx: Context, input: unknown): unknown;
  status?(reply: unknown): number;
};

/**
 * Declares what answers an entry of the `API` table. The handler runs only for a caller with the
 * entry's `access` and with parsed input, and only the fields of its response schema are sent.
 */
export function route<E extends Endpoint>(
  endpoint: E,
  handle: (ctx: Context, input: RouteInput<E>) => Promise<ReplyOf<E>> | ReplyOf<E>,
  options: { status?: (reply: ReplyOf<E>) => number } = {},
): Route {
  return { endpoint, handle, ...options };
}
