import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { text } from "node:stream/consumers";

import { exclusively } from "./exclusively";
import { inProject } from "./paths";
import { TOOL_ENVIRONMENT } from "./tool-environment";

const EXPO_CLI = inProject("node_modules/expo/bin/cli");

function expoOptions(env: NodeJS.ProcessEnv): { cwd: string; env: NodeJS.ProcessEnv } {
  return {
    cwd: inProject("app"),
    env: { ...TOOL_ENVIRONMENT, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
  };
}

/** Starts an Expo command on this terminal. */
export function startExpo(args: string[], env: NodeJS.ProcessEnv = {}): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI, ...args], { ...expoOptions(env), stdio: "inherit" });
}

/**
 * Runs an Expo command for a release, and shows its output only if it fails. Commands take turns,
 * since loading Metro's config empties NativeWind's style files.
 */
export function runExpo(args: string[]): Promise<void> {
  return exclusively("expo", async () => {
    const options = expoOptions({ CI: "1", NODE_ENV: "production" });
    const expo = spawn(process.execPath, [EXPO_CLI, ...args], options);
    const [out, errors, [code]] = await Promise.all([
      text(expo.stdout),
      text(expo.stderr),
      once(expo, "exit"),
    ]);
    if (code !== 0) throw new Error(`expo ${args.join(" ")} failed:\n${out}${errors}`);
  });
}
