import { availableParallelism } from "node:os";
import { fileURLToPath } from "node:url";

import { defineConfig } from "vitest/config";

/** These run twice: on the embedded database, and on a real PostgreSQL. */
const ON_A_DATABASE = "server/src/{features,socket,services/jobs}/**/*.test.ts";
const POSTGRES_ONLY = "{server/src,test}/**/*.postgres.test.ts";
/** One mocks a module. The other is slow, and would start last, since small files do. */
const ISOLATED = ["server/src/db/embedded/embedded.test.ts", "test/queue/ordeal.test.ts"];

const resolve = { alias: { "@": fileURLToPath(new URL("app/src", import.meta.url)) } };
const patience = { testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    globalSetup: "test/setup/build.ts",
    // Many tests wait for a database or a store, and leave their core idle meanwhile.
    maxWorkers: Math.min(availableParallelism() + 1, 8),
    // Projects start in the order of their names. Files that are not isolated share loaded modules.
    projects: [
      { resolve, test: { ...patience, name: "isolated", include: ISOLATED } },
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
        test: {
          ...patience,
          name: "unit",
          include: ["{app/src,packages/*/src,server/src,test,dev}/**/*.test.ts"],
          exclude: ["**/*.native.test.ts", POSTGRES_ONLY, ...ISOLATED],
          isolate: false,
        },
      },
    ],
  },
});
