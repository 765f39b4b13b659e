import { hash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { build } from "esbuild";

import { inProject } from "../paths";

const SHELL_FILE = /^(index\.html|favicon\.ico|_expo\/.+\.(js|css)|.+\.ttf)$/;

/** Adds the service worker to a web export, with the list of the files that it keeps offline. */
export async function addServiceWorker(exportDir: string): Promise<void> {
  const shellFiles = readdirSync(exportDir, { recursive: true, encoding: "utf8" })
    .map((name) => name.replaceAll(path.sep, "/"))
    .filter((url) => SHELL_FILE.test(url))
    .map((url) => ({
      url,
      // The other names hold a hash of their content, so the browser need not fetch them twice.
      revision: url.includes("/") ? null : hash("sha1", readFileSync(path.join(exportDir, url))),
    }));

  await build({
    entryPoints: [inProject("app/service-worker.ts")],
    outdir: exportDir,
    bundle: true,
    minify: true,
    define: { SHELL_FILES: JSON.stringify(shellFiles) },
  });
}
