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
});

test("the OpenAPI document gives the fields' limits and choices", async () => {
  const { paths } = JSON.parse((await signedOut.send(API.getOpenApi)).text);
  const bodyOf = (path: string) =>
    paths[path].post.requestBody.content["application/json"].schema.properties;
  const filters = paths["/leaderboard"].get.parameters.map(({ name, schema }) => [name, schema]);

  expect(bodyOf("/lifts")).toMatchObject({
    id: { format: "uuid" },
    weightKg: { type: "number", minimum: 1, maximum: 600 },
    town: { type: ["string", "null"], maxLength: 80 },
  });
  expect(bodyOf("/lifts/{id}/comments").body).toMatchObject({ minLength: 1, maxLength: 500 });
  expect(bodyOf("/auth/signup").password).toMatchObject({ minLength: 8, maxLength: 200 });
  expect(Object.fromEntries(filters)).toMatchObject({
    sex: { enum: ["male", "female"] },
    class: { enum: expect.arrayContaining(["83", "84+"]) },
  });
});

test("the health check follows the database", async () => {
  vi.spyOn(server.ctx.db, "execute").mockRejectedValue(new Error("Connection refused"));
  expect((await signedOut.send(API.getHealth)).status).toBe(503);

  vi.restoreAllMocks();
  expect(await signedOut.call(API.getHealth)).toEqual({ status: "ok" });
});

test.each([
  ["broken JSON", "/auth/login", '{"weightKg": 82,5}', 422, /not a JSON object: .* position 16/],
  ["no body", "/auth/login", "", 422, "Email is needed. Password is needed."],
  ["too large a body", "/auth/login", " ".repeat(70_000), 413, "The request can be at most 64 KB."],
  ["a broken escape", "/lifts/%zz/retry", "", 400, /could not be read: .*%zz/],
  ["an unknown path", "/nothing", "", 404, "That address was not found."],
])("%s is refused in the API's own words", async (_, path, body, status, message) => {
  const response = await fetch(server.url + path, { method: "POST", body });

  const error = { message: expect.stringMatching(message) };
  expect([response.status, await response.json()]).toMatchObject([status, { error }]);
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
