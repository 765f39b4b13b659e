import { isUtf8 } from "node:buffer";
import { promisify } from "node:util";

import type { Endpoint } from "@sidejudge/core";
import busboy from "busboy";
import { json, raw, type Request, type RequestHandler, type Response } from "express";

import { HttpError, invalid } from "./errors";

const JSON_BYTES = 64 * 1024;
/** Room for a form's boundaries, headers and text fields. */
const FORM_OVERHEAD_BYTES = 16 * 1024;

type FormRules = NonNullable<Endpoint["form"]>;
type Form = { fields: Record<string, string>; file: Buffer | null };
type Parser = (options: { limit: number; type: () => true; inflate: false }) => RequestHandler;

function tooLarge(what: string, maxBytes: number): HttpError {
  const size = maxBytes < 2 ** 20 ? `${maxBytes / 2 ** 10} KB` : `${maxBytes / 2 ** 20} MB`;
  return new HttpError(413, "too_large", `The ${what} can be at most ${size}.`);
}

/** Reads a body only once its route has admitted the caller, and never past `limit` bytes. */
async function readBody(
  request: Request,
  parser: Parser,
  { limit, refusal }: { limit: number; refusal: () => HttpError },
): Promise<unknown> {
  if (Number(request.headers["content-length"]) > limit) throw refusal();
  const read = promisify(parser({ limit, type: () => true, inflate: false }));
  try {
    await read(request, request.res as Response);
  } catch (error) {
    const { type, message } = error as Error & { type?: string };
    if (type === "entity.parse.failed") {
      throw invalid(`The request's body is not a JSON object: ${message}.`);
    }
    throw type === "entity.too.large" ? refusal() : error;
  }
  return request.body;
}

/** The parser would silently replace each letter that it cannot read. */
function refuseOtherEncoding(_in: unknown, _out: unknown, bytes: Buffer, declared: string): void {
  if (declared === "utf-8" && !isUtf8(bytes)) throw invalid("The request's body must be UTF-8.");
}

export async function readJson(request: Request): Promise<unknown> {
  const refusal = (): HttpError => tooLarge("request", JSON_BYTES);
  const parser: Parser = (options) => json({ ...options, verify: refuseOtherEncoding });
  return (await readBody(request, parser, { limit: JSON_BYTES, refusal })) ?? {};
}

/** A file usually comes as one piece, which needs no copy. */
function joined(pieces: Buffer[]): Buffer {
  return pieces.length === 1 ? pieces[0]! : Buffer.concat(pieces);
}

function splitForm(request: Request, body: unknown, fileField: string): Promise<Form> {
  return new Promise((resolve, reject) => {
    const fields = new Map<string, string>();
    let pieces: Buffer[] | null = null;
    busboy({ headers: request.headers, limits: { parts: 32 } })
      .on("field", (name, value) => fields.set(name, value))
      .on("file", (name, file) => {
        if (name !== fileField || pieces) reject(invalid(`Send one file, named "${fileField}".`));
        pieces = [];
        file.on("data", (piece: Buffer) => pieces?.push(piece)).on("error", reject);
      })
      .on("partsLimit", () => reject(invalid("The form has too many fields.")))
      .on("error", reject)
      .on("close", () =>
        resolve({ fields: Object.fromEntries(fields), file: pieces && joined(pieces) }),
      )
      .end(body);
    // busboy never finishes some malformed forms. With no input to wait for, it is done by now.
    setImmediate(reject);
  });
}

export async function readForm(request: Request, { file, maxBytes }: FormRules): Promise<Form> {
  const refusal = (): HttpError => tooLarge(file, maxBytes);
  const body = await readBody(request, raw, { limit: maxBytes + FORM_OVERHEAD_BYTES, refusal });
  const form = await splitForm(request, body, file).catch((error: unknown) => {
    if (error instanceof HttpError) throw error;
    throw invalid("The request's body is not a whole multipart form.");
  });
  if (form.file && form.file.length > maxBytes) throw refusal();
  return form;
}
