import { spawnSync } from "node:child_process";
import { createInterface } from "node:readline/promises";

import { findProgram } from "./programs.mjs";

/**
 * @typedef {object} PackageManager
 * @property {string} program
 * @property {string[]} steps The packages' names follow the last one.
 * @property {boolean} needsRoot
 * @property {Record<string, string>} [packages] Where a package is not named for its program.
 */

/** @type {PackageManager[]} */
const MANAGERS = [
  { program: "apt-get", steps: ["apt-get update", "apt-get install -y"], needsRoot: true },
  {
    program: "dnf",
    steps: ["dnf install -y"],
    needsRoot: true,
    packages: { postgresql: "postgresql-server postgresql-contrib" },
  },
  { program: "pacman", steps: ["pacman -S --needed --noconfirm"], needsRoot: true },
  {
    program: "brew",
    steps: ["brew install"],
    needsRoot: false,
    packages: { chromium: "google-chrome" },
  },
];

/**
 * At a terminal the user decides. Elsewhere only what needs no password is installed, and only
 * as root or in CI.
 * @param {string} command
 * @returns {Promise<boolean>}
 */
async function mayRun(command) {
  if (!process.stdin.isTTY) return process.getuid?.() === 0 || Boolean(process.env.CI);
  const terminal = createInterface({ input: process.stdin, output: process.stderr });
  const answer = await terminal.question(`\n  ${command}\n\nRun this now? [Y/n] `);
  terminal.close();
  return /^(y|yes|)$/i.test(answer.trim());
}

/**
 * Installs the programs that are missing through the system's package manager.
 * @param {string[]} programs
 */
export async function ensurePrograms(programs) {
  const missing = programs.filter((name) => !findProgram(name));
  if (missing.length === 0) return;

  console.error(`Sidejudge needs ${missing.join(" and ")}.`);
  const manager = MANAGERS.find(({ program }) => findProgram(program));
  if (!manager)
    throw new Error("Install what is missing so that it is on the PATH, then try again.");

  const sudo = manager.needsRoot && process.getuid?.() !== 0 ? "sudo " : "";
  const packages = missing.map((name) => manager.packages?.[name] ?? name);
  const command = `${manager.steps.map((step) => sudo + step).join(" && ")} ${packages.join(" ")}`;
  const env = { ...process.env, DEBIAN_FRONTEND: "noninteractive" };
  const installed =
    (await mayRun(command)) &&
    spawnSync(command, { shell: true, env, stdio: ["inherit", 2, 2] }).status === 0;
  if (!installed) throw new Error(`Run this, then try again:\n\n  ${command}`);
}
