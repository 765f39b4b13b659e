import { basename, extname } from "node:path";

import { Router } from "express";
import expressStaticGzip from "express-static-gzip";

/** The build puts a hash of a file's content in its name. */
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\./;

function cachingOf(file: string): string {
  if (HASHED_NAME.test(file)) return "public, max-age=31536000, immutable";
  // The rest is mostly the pose runtime, which the camera needs also when offline.
  return basename(file).startsWith("index.html")
    ? "no-cache"
    : "public, max-age=0, stale-while-revalidate=2592000";
}

/** Serves the web build with its precompressed files. Every screen's address gives the one page. */
export function webApp(dir: string): Router {
  const files = expressStaticGzip(dir, {
    enableBrotli: true,
    orderPreference: ["br"],
    serveStatic: {
      setHeaders: (response, file) => response.setHeader("Cache-Control", cachingOf(file)),
    },
  });
  return Router().get("/{*path}", (request, response, next) => {
    if (!extname(request.path)) request.url = "/index.html";
    files(request, response, (error?: unknown) => {
      // It is set from a list of files made at start, so it can be there for one that has gone.
      response.removeHeader("Content-Encoding");
      response.removeHeader("Content-Type");
      next(error);
    });
  });
}
