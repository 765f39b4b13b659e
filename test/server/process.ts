import { spawn } from "node:child_process";
import { once } from "node:events";

import { CLI_FILE } from "../../dev/paths";
import { endProcess } from "../services/processes";

type Settings = Record<string, string>;

export type RunningCommand = {
  pid: number;
  /** Resolves to the server's address once it answers; for a worker, to an empty string. */
  ready: Promise<string>;
  /** Resolves to the exit code, once all the output is in. */
  exited: Promise<number | null>;
  /** All that it has printed and logged. */
  output(): string;
  end(signal?: NodeJS.Signals): Promise<number | null>;
};

const READY = /running at (\S+)\/app\/|waiting for jobs/;

/** Starts the built `sidejudge` command with these settings and no others, on a free port. */
export function startCommand(args: string[], settings: Settings): RunningCommand {
  const env = { PATH: process.env.PATH, PORT: "0", ...settings };
  const child = spawn(process.execPath, [CLI_FILE, ...args], { env });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (output += text));

  const exited = once(child, "close").then(() => child.exitCode);
  const ready = new Promise<string>((resolve, reject) => {
    child.stdout.on("data", () => {
      const announcement = output.match(READY);
      if (announcement) resolve(announcement[1] ?? "");
    });
    void exited.then(() => reject(new Error(`sidejudge ${args.join(" ")} ended:\n${output}`)));
  });
  // Not every caller expects it to get that far.
  ready.catch(() => {});

  return {
    pid: child.pid!,
    ready,
    exited,
    output: () => output,
    end: (signal = "SIGTERM") => endProcess(child, signal).then(() => exited),
  };
}

export async function runCommand(
  args: string[],
  settings: Settings,
): Promise<{ code: number | null; output: string }> {
  const command = startCommand(args, settings);
  return { code: await command.exited, output: command.output().trim() };
}
