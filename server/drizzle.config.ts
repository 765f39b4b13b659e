import { defineConfig } from "drizzle-kit";

// From the repository's root: npx drizzle-kit generate --config server/drizzle.config.ts
export default defineConfig({
  dialect: "postgresql",
  schema: "./server/src/db/schema",
  out: "./server/src/db/migrations",
});
