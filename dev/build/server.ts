import { cp, readdir, rm } from "node:fs/promises";
import path from "node:path";

import { build } from "esbuild";

import manifest from "../../package.json" with { type: "json" };
import { JUDGE_WORKER_FILE, MIGRATIONS_DIR, MODELS_DIR } from "../../server/src/paths";
import { CLI_FILE, inProject } from "../paths";
import { buildIfStale, type BuildStep } from "./step";

/** Our names for the weights that `@mediapipe/pose` ships. */
const MODEL_FILES = {
  "detector.tflite": "pose_solution_packed_assets.data",
  "pose_landmark_full.tflite": "pose_landmark_full.tflite",
};

const models: BuildStep = {
  name: "models",
  inputs: [],
  outputs: [MODELS_DIR],
  async run() {
    for (const [name, source] of Object.entries(MODEL_FILES)) {
      await cp(inProject("node_modules/@mediapipe/pose", source), path.join(MODELS_DIR, name), {
        force: false,
      });
    }
  },
};

const migrations: BuildStep = {
  name: "migrations",
  inputs: ["server/src/db/migrations"],
  outputs: [MIGRATIONS_DIR],
  async run() {
    await rm(MIGRATIONS_DIR, { recursive: true, force: true });
    await cp(inProject("server/src/db/migrations"), MIGRATIONS_DIR, { recursive: true });
  },
};

const SERVER_DIR = path.dirname(CLI_FILE);

/** The workspace's packages go into the bundle; what the root package depends on stays outside. */
const bundle: BuildStep = {
  name: "server",
  inputs: ["server/src", "packages", "package.json"],
  outputs: [CLI_FILE, JUDGE_WORKER_FILE],
  async run() {
    const { metafile } = await build({
      entryPoints: {
        [path.parse(CLI_FILE).name]: inProject("server/src/cli.ts"),
        [path.parse(JUDGE_WORKER_FILE).name]: inProject("server/src/services/judging/worker.ts"),
      },
      outdir: SERVER_DIR,
      bundle: true,
      splitting: true,
      metafile: true,
      platform: "node",
      format: "esm",
      target: "node20",
      external: Object.keys(manifest.dependencies),
    });
    const written = Object.keys(metafile.outputs).map((file) => path.basename(file));
    for (const name of await readdir(SERVER_DIR)) {
      if (!written.includes(name)) await rm(path.join(SERVER_DIR, name));
    }
  },
};

export async function buildServer(): Promise<void> {
  await Promise.all([models, migrations, bundle].map(buildIfStale));
}
