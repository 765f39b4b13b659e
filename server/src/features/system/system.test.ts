import { API, type Endpoint } from "@sidejudge/core";
import { sql } from "drizzle-orm";
import { expect, test, vi } from "vitest";

import { newCredentials } from "../../../../test/server/sign-up";
import { openSocket } from "../../../../test/server/socket";
import { serverForFile } from "../../../../test/server/suite";
import { ROUTES } from "../../routes";

const server = await serverForFile();
const { signedOut } = server;

const nameOf = ({ method, path }: Endpoint) => `${method} ${path}`;

test("every endpoint has one route and one entry in the OpenAPI document", async () => {
  const { paths } = JSON.parse((await signedOut.send(API.getOpenApi)).text);
  const operations = Object.values<object>(paths).flatMap(Object.values);

  expect(ROUTES.map(({ endpoint }) => nameOf(endpoint)).sort()).toEqual(
    Object.values(API).map(nameOf).sort(),
  );
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(Object.keys(API).sort());
  const { schema } = paths["/lifts"].post.requestBody.content["application/json"];
  expect(schema.properties.weightKg).toMatchObject({ type: "number", minimum: 1, maximum: 600 });
});

test("the health check follows the database", async () => {
  vi.spyOn(server.ctx.db, "execute").mockRejectedValue(new Error("Connection refused"));
  expect((await signedOut.send(API.getHealth)).status).toBe(503);

  vi.restoreAllMocks();
  expect(await signedOut.call(API.getHealth)).toEqual({ status: "ok" });
});

test.each([
  ["broken JSON", "/auth/login", "{", 422, "The request's body is not a JSON object."],
  ["no body", "/auth/login", "", 422, "Email is needed. Password is needed."],
  ["too large a body", "/auth/login", " ".repeat(70_000), 413, "The request can be at most 64 KB."],
  ["a broken escape", "/lifts/%zz/retry", "", 400, "The request could not be read."],
  ["an unknown path", "/nothing", "", 404, "That address was not found."],
])("%s is refused in the API's own words", async (_, path, body, status, message) => {
  const response = await fetch(server.url + path, { method: "POST", body });

  expect([response.status, await response.json()]).toMatchObject([status, { error: { message } }]);
});

test("the root leads to the web app, under a policy that allows only our own scripts", async () => {
  const { headers } = await fetch(server.url, { redirect: "manual" });
  const policy = headers.get("Content-Security-Policy");

  expect(headers.get("Location")).toBe("/app/");
  expect(policy).toContain("default-src 'none';script-src 'self' 'wasm-unsafe-eval';");
  expect(policy).not.toMatch(/upgrade-insecure-requests|https?:|\*/);
});

test("the log holds no password, token, address or signature, even when a query fails", async () => {
  const body = newCredentials();
  const session = await signedOut.call(API.signUp, { body });
  await signedOut.call(API.refreshSession, { body: session });
  await openSocket(server.url, session.accessToken);
  const { videoUrl } = await server.scoredLift(await server.athlete());
  vi.spyOn(server.storage, "size").mockImplementationOnce(async () => {
    return (await server.ctx.db.execute(sql`select ${body.password} from nowhere`)).rowCount;
  });

  const failed = await fetch(server.url + videoUrl);

  expect(failed.status).toBe(500);
  expect(await failed.text()).not.toContain("nowhere");
  const log = server.logs.join("");
  expect(log).toContain('"path":"/auth/refresh"');
  expect(log).toContain("select $1 from nowhere");
  for (const secret of [body.email, body.password, "eyJ", "token="])
    expect(log).not.toContain(secret);
});
