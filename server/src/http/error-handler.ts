import type { ErrorBody } from "@sidejudge/core";
import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";

import { HttpError } from "./errors";
import { RateLimitError } from "../services/limiter";

/** Null for an error that is the server's own fault. */
function refusalFor(error: unknown): HttpError | null {
  if (error instanceof HttpError) return error;
  if (error instanceof RateLimitError) {
    const headers = { "Retry-After": String(error.retryAfterS) };
    return new HttpError(429, "rate_limited", error.message, { headers });
  }
  // Express and its middleware mark the errors that a request caused.
  const { status = 400, expose, message } = error as Error & { status?: number; expose?: boolean };
  if (!expose && !(error instanceof URIError)) return null;
  return new HttpError(status, "bad_request", `The request could not be read: ${message}.`);
}

const OUR_FAULT = new HttpError(
  500,
  "server_error",
  "The server had a problem. Try again shortly.",
);

export function errorHandler(log: Logger): ErrorRequestHandler {
  // Express tells an error handler by its four parameters.
  return (err: unknown, request, response, _next) => {
    const refusal = refusalFor(err);
    if (!refusal) log.error({ err, requestId: request.id }, "A request failed");
    if (response.headersSent) return void response.destroy();

    const { status, code, message, details } = refusal ?? OUR_FAULT;
    const body: ErrorBody = { error: { code, message, fields: details.fields } };
    response
      .status(status)
      .set({ "Cache-Control": "no-store", ...details.headers })
      .json(body);
  };
}
