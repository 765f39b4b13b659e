import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";

import { exclusively } from "../exclusively";
import { CACHE_DIR, inProject } from "../paths";

export type BuildStep = {
  name: string;
  /** Files and folders, from the project's root. */
  inputs: string[];
  outputs: string[];
  run: () => Promise<void>;
};

const GENERATED =
  /^(node_modules|\.expo|ios|android|public)$|\.(tsbuildinfo|test\.tsx?)$|-env\.d\.ts$/;

function filesUnder(entry: string): string[] {
  if (GENERATED.test(path.basename(entry))) return [];
  if (!statSync(entry).isDirectory()) return [entry];
  return readdirSync(entry).flatMap((name) => filesUnder(path.join(entry, name)));
}

function digestOf(inputs: string[]): string {
  const hash = createHash("sha256");
  for (const file of inputs.flatMap((input) => filesUnder(inProject(input)))) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest("hex");
}

/** Runs a step if its inputs changed or an output is gone. Two builds at once take turns. */
export function buildIfStale({ name, inputs, outputs, run }: BuildStep): Promise<void> {
  return exclusively(name, async () => {
    const stampFile = path.join(CACHE_DIR, `${name}.built`);
    const digest = digestOf(["package-lock.json", "dev/build", ...inputs]);
    const built = [stampFile, ...outputs].every(existsSync);
    if (built && readFileSync(stampFile, "utf8") === digest) return;
    rmSync(stampFile, { force: true });
    await run();
    writeFileSync(stampFile, digest);
  });
}
