import type { Request, RequestHandler, Response } from "express";
import type { Logger } from "pino";
import { pinoHttp } from "pino-http";

/** Logs no header, query or body: tokens, passwords and URL signatures travel in them. */
export function requestLog(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ id, method, originalUrl }: Request) => ({
        id,
        method,
        path: originalUrl.split("?")[0],
      }),
      res: ({ statusCode }: Response) => ({ status: statusCode }),
      // The error handler logs the error itself.
      err: () => undefined,
    },
    autoLogging: { ignore: ({ path }) => path === "/health" || path.startsWith("/app/") },
  });
}
