import { DrizzleQueryError } from "drizzle-orm";
import { type DestinationStream, type Logger, pino, stdTimeFunctions } from "pino";

/** Names what is logged of an error, since errors also carry query parameters, bodies and URLs. */
function describeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { query: error.query, ...describeError(error.cause) };
  }
  if (!(error instanceof Error)) return { message: String(error) };
  const { name, message, code, stack, cause } = error as NodeJS.ErrnoException;
  return { name, message, code, stack, cause: cause ? describeError(cause) : undefined };
}

/** Writes one JSON object a line. */
export function createLogger(level: string, to: DestinationStream = process.stderr): Logger {
  return pino(
    {
      level,
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: describeError },
    },
    to,
  );
}
