import type { Endpoint } from "@sidejudge/core";
import type { Request } from "express";
import { z } from "zod";

import { readForm, readJson } from "./body";
import { invalid } from "./errors";

const UNITS_OF_SIZE: Record<string, string> = { string: " characters", array: " items" };

/** For fields with no message of their own, since zod's does not name the field. */
function describeIssue(issue: z.core.$ZodRawIssue): string {
  const field = issue.path?.join(".") || "The request's body";
  if (issue.input === undefined || issue.input === "") return `${field} is needed.`;
  switch (issue.code) {
    case "invalid_type":
      return `${field} must be of type ${issue.expected}.`;
    case "too_big":
      return `${field} can be at most ${issue.maximum}${UNITS_OF_SIZE[issue.origin] ?? ""}.`;
    case "too_small":
      return `${field} must be at least ${issue.minimum}${UNITS_OF_SIZE[issue.origin] ?? ""}.`;
    case "unrecognized_keys":
      return `${field} has no "${issue.keys[0]}".`;
    default:
      return `${field} is not valid.`;
  }
}

function letters(name: string): string {
  return name.toLowerCase().replace(/[\s_-]/g, "");
}

/** An unknown field is ignored, but `weight_kg` was meant to do something. */
function refuseMisspelt(known: string[], given: string[]): void {
  for (const name of given) {
    const meant = known.find((each) => each !== name && letters(each) === letters(name));
    if (meant) throw invalid({ [meant]: `Write "${name}" as "${meant}".` });
  }
}

function parse(schema: z.ZodType | undefined, input: object): unknown {
  if (!schema) return undefined;
  if (schema instanceof z.ZodObject) refuseMisspelt(Object.keys(schema.shape), Object.keys(input));
  const { data, error } = schema.safeParse(input, { error: describeIssue });
  if (!error) return data;

  const fields = new Map<string, string>();
  for (const { path, message } of error.issues) {
    if (path.length === 0) throw invalid(message);
    const field = String(path[0]);
    if (!fields.has(field)) fields.set(field, message);
  }
  throw invalid(Object.fromEntries(fields));
}

/** A parameter with no value, as in `?sex&verifiedOnly`, counts as not given. */
function readQuery({ query }: Request, known: string[]): object {
  for (const name of known) {
    const value = query[name] ?? "";
    if (typeof value !== "string") throw invalid({ [name]: `Give ${name} only once.` });
    // This is what the query parser makes of bytes in another encoding.
    if (value.includes("\ufffd")) throw invalid({ [name]: `${name} must be UTF-8.` });
  }
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ""));
}

/** Each part of the request that the endpoint has a schema for, parsed by it. */
export async function readInput(endpoint: Endpoint, request: Request): Promise<object> {
  const input = {
    params: parse(endpoint.params, request.params),
    query: parse(endpoint.query, readQuery(request, Object.keys(endpoint.query?.shape ?? {}))),
    body: endpoint.body && parse(endpoint.body, (await readJson(request)) as object),
  };
  if (!endpoint.form) return input;
  const { fields, file } = await readForm(request, endpoint.form);
  return { ...input, fields: parse(endpoint.form.fields, fields), file };
}
