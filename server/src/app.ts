import compression from "compression";
import cors from "cors";
import express, { type Express } from "express";

import type { Context } from "./context";
import { errorHandler } from "./http/error-handler";
import { notFound } from "./http/errors";
import { requestLog } from "./http/request-log";
import { createRouter } from "./http/router";
import { securityHeaders } from "./http/security-headers";
import { webApp } from "./http/web-app";
import { WEB_DIR } from "./paths";
import { ROUTES } from "./routes";

export function createApp(ctx: Context): Express {
  const { PUBLIC_URL, TRUSTED_PROXIES } = ctx.config;
  const app = express();
  app.set("trust proxy", TRUSTED_PROXIES);
  app.set("etag", false);

  app.use(requestLog(ctx.log));
  app.use(securityHeaders({ https: PUBLIC_URL?.startsWith("https:") ?? false }));
  // Any origin may call: there are no cookies, so a page can only use a token that it holds.
  app.use(cors({ maxAge: 7200, exposedHeaders: ["Retry-After"] }));
  app.use(compression());

  app.get(/^\/(app)?$/, (_request, response) => response.redirect("/app/"));
  app.use("/app", webApp(WEB_DIR));
  app.use(createRouter(ctx, ROUTES));
  app.use((_request, _response, next) => next(notFound("address")));
  app.use(errorHandler(ctx.log));
  return app;
}
