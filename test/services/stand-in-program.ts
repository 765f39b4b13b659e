import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { onTestFinished, vi } from "vitest";

import { findProgram } from "../../dev/setup/programs.mjs";

/** Puts a shell script in a program's place for one test. It finds the program itself in `$REAL`. */
export async function standInFor(program: string, script: string): Promise<void> {
  const dir = await mkdtemp(path.join(tmpdir(), "sidejudge-"));
  const lines = ["#!/bin/sh", `REAL='${findProgram(program)}'`, script];
  await writeFile(path.join(dir, program), lines.join("\n"), { mode: 0o700 });
  vi.stubEnv("PATH", dir + path.delimiter + process.env.PATH);
  onTestFinished(() => {
    vi.unstubAllEnvs();
    return rm(dir, { recursive: true });
  });
}
