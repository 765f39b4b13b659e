import { fileURLToPath } from "node:url";

import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("app/src", import.meta.url)) } },
  test: {
    include: ["{app/src,packages/*/src,server/src,test,dev}/**/*.test.ts"],
    exclude: ["**/*.native.test.ts"],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
