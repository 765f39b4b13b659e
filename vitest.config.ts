import { availableParallelism } from "node:os";
import { fileURLToPath } from "node:url";

import { defineConfig } from "vitest/config";

/** These run twice: on the embedded database, and on a real PostgreSQL. */
const ON_A_DATABASE = "server/src/{features,socket,services/jobs}/**/*.test.ts";
const POSTGRES_ONLY = "{server/src,test}/**/*.postgres.test.ts";
/** These start no server and replace no module or global, so they can share loaded modules. */
const PURE = "{packages/*/src,app/src/{features,lib},test/{judging,lifter}}/**/*.test.ts";
const NATIVE = "**/*.native.test.ts";

const resolve = { alias: { "@": fileURLToPath(new URL("app/src", import.meta.url)) } };
const patience = { testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    globalSetup: "test/setup/build.ts",
    // The default leaves one core idle, which on two is half the machine.
    maxWorkers: Math.min(availableParallelism(), 8),
    projects: [
      {
        resolve,
        test: {
          ...patience,
          name: "main",
          include: ["{app/src,packages/*/src,server/src,test,dev}/**/*.test.ts"],
          exclude: [NATIVE, ON_A_DATABASE, POSTGRES_ONLY, PURE],
        },
      },
      // Each of these files starts a server of its own, so they can share loaded modules.
      {
        test: {
          ...patience,
          name: "embedded",
          include: [ON_A_DATABASE],
          exclude: [POSTGRES_ONLY],
          isolate: false,
        },
      },
      {
        test: {
          ...patience,
          name: "postgres",
          include: [ON_A_DATABASE, POSTGRES_ONLY],
          isolate: false,
          globalSetup: "test/setup/postgres.ts",
          env: { TEST_DATABASE: "postgres" },
        },
      },
      {
        resolve,
        test: { ...patience, name: "pure", include: [PURE], exclude: [NATIVE], isolate: false },
      },
    ],
  },
});
