import { createRequire } from "node:module";
import path from "node:path";

// The package finds itself by name, so these are the same from source and from the bundle.
export const PACKAGE_DIR = path.dirname(
  createRequire(import.meta.url).resolve("sidejudge/package.json"),
);

export const DIST_DIR = path.join(PACKAGE_DIR, "dist");
export const MODELS_DIR = path.join(DIST_DIR, "models");
export const MIGRATIONS_DIR = path.join(DIST_DIR, "migrations");
export const WEB_DIR = path.join(DIST_DIR, "web");
export const JUDGE_WORKER_FILE = path.join(DIST_DIR, "server", "judge-worker.js");
