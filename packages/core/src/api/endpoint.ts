import { z } from "zod";

import { idField } from "./fields";

/**
 * Who may call a route: anyone; the holder of a signed URL; anyone signed in; someone who has
 * also finished onboarding; a moderator.
 */
export type Access = "public" | "signedUrl" | "account" | "athlete" | "moderator";

/** One route. The server, the app's client and the OpenAPI document are all built from these. */
export type Endpoint = {
  method: "get" | "post" | "put" | "patch" | "delete";
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** A JSON body. */
  body?: z.ZodType;
  /** A multipart body: text fields, and one file under the given name. */
  form?: { fields: z.ZodType; file: string; maxBytes: number };
  /** The JSON answer. A route with neither this nor `produces` answers 204. */
  response?: z.ZodType;
  /** The media type of an answer that is a file. */
  produces?: string;
};

type RequestPart = "params" | "query" | "body";

/** What a caller passes. */
export type RequestOf<E extends Endpoint> = { [P in RequestPart & keyof E]: z.input<E[P]> };

/** What a handler receives. */
export type ParsedRequestOf<E extends Endpoint> = { [P in RequestPart & keyof E]: z.output<E[P]> };

export type ResponseOf<E extends Endpoint> = E extends { response: infer R } ? z.output<R> : void;

export const idParams = z.object({ id: idField });

export const pageQuery = z.object({ cursor: z.string().max(400).optional() });

export type Page<T> = { items: T[]; nextCursor: string | null };

export function pageOf<T extends z.ZodType>(
  item: T,
): z.ZodObject<{ items: z.ZodArray<T>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const errorSchema = z.object({
  error: z.object({
    code: z.string(),
    /** Fit to show to the user. */
    message: z.string(),
    /** A message for each field at fault. */
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorBody = z.infer<typeof errorSchema>;
