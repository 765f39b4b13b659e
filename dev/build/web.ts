import { cp, readdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { availableParallelism } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";

import { WEB_DIR } from "../../server/src/paths";
import { runExpo } from "../expo";
import { inProject } from "../paths";
import { addServiceWorker } from "./service-worker";
import { buildIfStale } from "./step";

/** WebAssembly that the web app loads on demand, by its path under `/app/`. */
const WASM_FILES = {
  litert: "@litertjs/core/wasm",
  "canvaskit.wasm": "canvaskit-wasm/bin/full/canvaskit.wasm",
};

const COMPRESSIBLE = /\.(js|css|wasm|ttf|json|svg)$/;

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  const brotli = { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, brotli));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
}

export function copyWasm(): Promise<void> {
  return buildIfStale({
    name: "wasm",
    inputs: [],
    outputs: Object.keys(WASM_FILES).map((name) => inProject("app/public", name)),
    async run() {
      for (const [name, source] of Object.entries(WASM_FILES)) {
        await cp(inProject("node_modules", source), inProject("app/public", name), {
          recursive: true,
        });
      }
    },
  });
}

export async function buildWeb(): Promise<void> {
  await copyWasm();
  await buildIfStale({
    name: "web",
    inputs: ["app", "packages"],
    outputs: [WEB_DIR],
    async run() {
      console.error("Building the web app…");
      // A running server keeps the old build until the new one is whole.
      const draft = `${WEB_DIR}.draft`;
      // On two cores Metro would use one.
      const workers = ["--max-workers", String(Math.min(availableParallelism(), 8))];
      await runExpo(["export", "--platform", "web", "--output-dir", draft, ...workers]);
      await addServiceWorker(draft);
      const files = (await readdir(draft, { recursive: true })).filter((name) =>
        COMPRESSIBLE.test(name),
      );
      await Promise.all(files.map((name) => precompress(path.join(draft, name))));
      await rm(WEB_DIR, { recursive: true, force: true });
      await rename(draft, WEB_DIR);
    },
  });
}
