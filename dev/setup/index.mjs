// Usage: node dev/setup/index.mjs [PROGRAM...]
// This runs before any package is installed, so it is plain JavaScript on Node alone.
import { ensurePackages } from "./packages.mjs";
import { ensurePrograms } from "./system.mjs";

try {
  await ensurePrograms(process.argv.slice(2));
  ensurePackages();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
