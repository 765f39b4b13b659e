import { existsSync, readdirSync } from "node:fs";
import path from "node:path";

/** Debian keeps PostgreSQL's server programs off the PATH, in a folder for each version. */
const DEBIAN_POSTGRES = "/usr/lib/postgresql";
const debianVersions = () =>
  existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES).reverse() : [];

/**
 * Other names and places that a program goes by.
 * @type {Record<string, () => string[]>}
 */
const ALIASES = {
  chromium: () => [
    "chromium-browser",
    "google-chrome",
    "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
  ],
  postgresql: () => [
    ...debianVersions().map((version) => path.join(DEBIAN_POSTGRES, version, "bin/initdb")),
    "initdb",
  ],
};

/**
 * @param {string} name
 * @returns {string | undefined} The program's full path; for `postgresql`, that of `initdb`.
 */
export function findProgram(name) {
  const folders = (process.env.PATH ?? "").split(path.delimiter);
  const ending = process.platform === "win32" ? ".exe" : "";
  return [name, ...(ALIASES[name]?.() ?? [])]
    .flatMap((alias) => folders.map((folder) => path.resolve(folder, alias + ending)))
    .find(existsSync);
}
