import { existsSync } from "node:fs";
import path from "node:path";

/** Other names and places that a program goes by. */
const ALIASES = new Map([
  [
    "chromium",
    [
      "chromium-browser",
      "google-chrome",
      "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
    ],
  ],
]);

/**
 * @param {string} name
 * @returns {string | undefined} The program's full path.
 */
export function findProgram(name) {
  const folders = (process.env.PATH ?? "").split(path.delimiter);
  const ending = process.platform === "win32" ? ".exe" : "";
  return [name, ...(ALIASES.get(name) ?? [])]
    .flatMap((alias) => folders.map((folder) => path.resolve(folder, alias + ending)))
    .find(existsSync);
}
