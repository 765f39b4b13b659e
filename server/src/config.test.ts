import { expect, test } from "vitest";

import { readConfig } from "./config";

test("with no settings the server stays on this machine and trusts no proxy", () => {
  expect(readConfig({})).toMatchObject({ HOST: "127.0.0.1", PORT: 3000, TRUSTED_PROXIES: 0 });
});

test("stray spaces and letter case are forgiven, and a blank setting is not set", () => {
  const config = readConfig({ PORT: " 8080\r", LOG_LEVEL: "WARN", DATABASE_URL: " ", HOST: "" });

  expect(config).toEqual({ ...readConfig({}), PORT: 8080, LOG_LEVEL: "warn" });
  expect(readConfig({ PUBLIC_URL: "HTTPS://Example.com/" }).PUBLIC_URL).toBe("https://example.com");
});

test.each([
  [{ PORT: "eighty" }, "PORT must be a whole number from 0 to 65535."],
  [{ LOG_LEVEL: "loud" }, "LOG_LEVEL must be one of: debug, info, warn, error, silent."],
  [{ PUBLIC_URL: "lifts.example.com" }, "PUBLIC_URL must be an address such as"],
  [{ PUBLIC_URL: "https://example.com/lifts" }, "PUBLIC_URL must be an address without a path."],
  [{ DATABASE_URL: "mysql://db/lifts" }, "DATABASE_URL must be an address such as postgres://"],
  [{ DATABASE_URL: "postgres://db/lifts" }, "SIGNING_SECRET is needed with DATABASE_URL."],
  [{ DATABASE_URL: "postgresql:///lifts?host=/run/postgresql" }, /^SIGNING_SECRET is needed/],
  [{ SIGNING_SECRET: "secret" }, "SIGNING_SECRET must be at least 32 characters long."],
  [{ S3_URL: "https://store.example.com/lifts" }, "S3_ACCESS_KEY_ID is needed with S3_URL."],
  [{ S3_ACCESS_KEY_ID: "key" }, "S3_URL is needed with S3_ACCESS_KEY_ID."],
  [{ PORT: "-1", SMTP_URL: "mail" }, /^PORT .*\nSMTP_URL /],
])("%o is refused with the reason", (env, message) => {
  expect(() => readConfig(env)).toThrow(message);
});
