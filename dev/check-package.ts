// Usage: npm run check:package [-- tarball | git]
// Installs Sidejudge outside the checkout, as an operator would, and uses the installed command.
import { spawn } from "node:child_process";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { pathToFileURL } from "node:url";

import { verdictSchema } from "@sidejudge/core";
import { Argument, program } from "commander";

import { type Finding, present, show } from "./finding";
import { inProject } from "./paths";
import { lifterVideo } from "../test/lifter";
import { signUpAthlete } from "../test/server/sign-up";
import { endProcess, eventually, freePorts, runProgram } from "../test/services/processes";

/** Each gives what `npm install` takes. The git URL holds what is committed. */
const SOURCES: Record<string, (dir: string) => Promise<string>> = {
  async tarball(dir) {
    const { stdout } = await runProgram("npm", ["pack", "--silent", "--pack-destination", dir], {
      cwd: inProject(),
    });
    return path.join(dir, stdout.trim());
  },
  git: async () => `git+${pathToFileURL(inProject())}`,
};

async function checkServing(command: string, dir: string): Promise<Finding[]> {
  const [port] = await freePorts(1);
  const url = `http://127.0.0.1:${port}`;
  const env = { PATH: process.env.PATH, PORT: String(port), LOG_LEVEL: "error" };
  const server = spawn(command, ["serve"], {
    cwd: dir,
    env,
    stdio: ["ignore", "ignore", "inherit"],
  });
  try {
    const page = await (await eventually(() => fetch(url))).text();
    const script = await fetch(url + page.match(/<script src="(.+?)"/)?.[1]);
    const { user } = await signUpAthlete(url);
    return [
      present(
        "serves the web app",
        script.headers.get("Content-Type")?.match(/\w+\/javascript/)?.[0],
      ),
      present("signs an athlete up", user.displayName ?? undefined),
    ];
  } finally {
    await endProcess(server, "SIGTERM");
  }
}

async function checkJudging(command: string, dir: string): Promise<Finding> {
  const clip = await lifterVideo({ discipline: "squat", reps: 1 });
  const { stdout } = await runProgram(command, ["judge", "--discipline", "squat", "--json", clip], {
    cwd: dir,
  });
  const { conditions } = verdictSchema.parse(JSON.parse(stdout));
  const faults = conditions.filter(({ met }) => !met).map(({ detail }) => detail);
  return { claim: "verifies a drawn squat", faults };
}

const [chosen] = program
  .addArgument(new Argument("[source]").choices(Object.keys(SOURCES)))
  .parse().args;

for (const [name, prepare] of Object.entries(SOURCES)) {
  if (chosen && chosen !== name) continue;
  console.log(`Installing from ${name}…`);
  const dir = await mkdtemp(path.join(tmpdir(), "sidejudge-install-"));
  try {
    await writeFile(path.join(dir, "package.json"), "{}");
    await runProgram("npm", ["install", await prepare(dir)], { cwd: dir });
    const command = path.join(dir, "node_modules/.bin/sidejudge");
    show([...(await checkServing(command, dir)), await checkJudging(command, dir)]);
  } finally {
    await rm(dir, { recursive: true });
  }
}
