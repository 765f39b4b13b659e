import path from "node:path";

import { DIST_DIR, PACKAGE_DIR } from "../server/src/paths";

export function inProject(...segments: string[]): string {
  return path.join(PACKAGE_DIR, ...segments);
}

export const CACHE_DIR = inProject(".cache");
export const CLI_FILE = path.join(DIST_DIR, "server", "cli.js");
