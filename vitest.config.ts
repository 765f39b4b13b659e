import { fileURLToPath } from "node:url";

import { defineConfig } from "vitest/config";

const POSTGRES_ONLY = "{server/src,test}/**/*.postgres.test.ts";

const resolve = { alias: { "@": fileURLToPath(new URL("app/src", import.meta.url)) } };
const patience = { testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    globalSetup: "test/setup/build.ts",
    projects: [
      {
        resolve,
        test: {
          ...patience,
          name: "main",
          include: ["{app/src,packages/*/src,server/src,test,dev}/**/*.test.ts"],
          exclude: ["**/*.native.test.ts", POSTGRES_ONLY],
        },
      },
      // The server's tests once more, on a real PostgreSQL in place of the embedded database.
      {
        resolve,
        test: {
          ...patience,
          name: "postgres",
          include: ["server/src/{features,socket,services/jobs}/**/*.test.ts", POSTGRES_ONLY],
          globalSetup: "test/setup/postgres.ts",
          env: { TEST_DATABASE: "postgres" },
        },
      },
    ],
  },
});
