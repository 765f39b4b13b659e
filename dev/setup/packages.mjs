import { spawnSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";

/** @typedef {Record<string, { version?: string, optional?: boolean }>} LockedPackages */

/**
 * @param {string} file
 * @returns {LockedPackages}
 */
function lockedPackages(file) {
  return existsSync(file) ? JSON.parse(readFileSync(file, "utf8")).packages : {};
}

/** Installs the lockfile's packages unless they are all there. */
export function ensurePackages() {
  const installed = lockedPackages("node_modules/.package-lock.json");
  const complete = Object.entries(lockedPackages("package-lock.json")).every(
    ([folder, { version, optional }]) =>
      !folder.includes("node_modules/") || optional || installed[folder]?.version === version,
  );
  if (complete) return;

  console.error("Installing packages…");
  // Standard output stays free for the command that follows, such as `judge --json`.
  const { status } = spawnSync("npm ci --include=dev", { shell: true, stdio: ["inherit", 2, 2] });
  if (status !== 0)
    throw new Error("The packages did not install. Mend the cause above, then run:\n\n  npm ci");
}
