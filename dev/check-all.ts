// Runs the test suites in turn. The linter and the type checker use the time that those leave idle.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { constants, setPriority } from "node:os";

import { TOOL_ENVIRONMENT } from "./tool-environment";

/** The first of the npm scripts that fails, after which none is started. */
async function firstFailure(scripts: string[], priority?: number): Promise<string | null> {
  for (const script of scripts) {
    const npm = spawn(process.execPath, [process.env.npm_execpath!, "run", script], {
      env: TOOL_ENVIRONMENT,
      stdio: "inherit",
    });
    if (priority !== undefined) setPriority(npm.pid!, priority);
    const [code] = await once(npm, "exit");
    if (code !== 0) return script;
  }
  return null;
}

const outcomes = await Promise.all([
  firstFailure(["lint", "typecheck"], constants.priority.PRIORITY_LOW),
  firstFailure(["test:unit", "test:native", "test:browser"]),
]);
for (const script of outcomes.filter((outcome) => outcome !== null)) {
  console.error(`\nnpm run ${script} failed.`);
  process.exitCode = 1;
}
