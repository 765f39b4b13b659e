type ErrorDetails = { fields?: Record<string, string>; headers?: Record<string, string> };

/** A refusal whose message is fit to show to the user. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

export function unauthorized(message = "Sign in to continue."): HttpError {
  return new HttpError(401, "unauthorized", message);
}

export function forbidden(message: string): HttpError {
  return new HttpError(403, "forbidden", message);
}

/** Also the answer for what the viewer may not see. `thing` is a noun, such as "lift". */
export function notFound(thing: string): HttpError {
  return new HttpError(404, "not_found", `That ${thing} was not found.`);
}

/** The request is well formed, but its subject is in the wrong state for it. */
export function conflict(message: string): HttpError {
  return new HttpError(409, "conflict", message);
}

/** Invalid input: one message for the whole request, or one for each field at fault. */
export function invalid(problem: string | Record<string, string>): HttpError {
  if (typeof problem === "string") return new HttpError(422, "invalid", problem);
  return new HttpError(422, "invalid", Object.values(problem).join(" "), { fields: problem });
}

/** Something that the server depends on is away for now. */
export function unavailable(message: string): HttpError {
  return new HttpError(503, "unavailable", message);
}
