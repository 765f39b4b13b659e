import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";

import { API } from "@sidejudge/core";
import { expect, test } from "vitest";

import { serverForFile } from "../../../../test/server/suite";

const server = await serverForFile();
const athlete = await server.athlete();
const signedIn = { Authorization: `Bearer ${athlete.accessToken}` };

test("a parameter with no value counts as not given", async () => {
  const lift = await server.scoredLift(athlete);
  await server.scoredLift(athlete, { weightKg: 220, score: 65 });
  const read = async (path: string) =>
    (await fetch(server.url + path, { headers: signedIn })).json();

  expect(
    await read("/leaderboard?discipline&sex&class&country&town&gym&verifiedOnly"),
  ).toMatchObject({
    items: [{ lifts: [{ id: lift.id }] }],
  });
  expect(await read("/feed?scope=&country&town&cursor")).toEqual({ items: [], nextCursor: null });
});

test("a misspelt field is refused, and an unknown one is ignored", async () => {
  const inBody = await athlete.send(API.updateMe, { body: { bodyWeightKg: 90 } });
  const inQuery = await athlete.send(API.getLeaderboard, { query: { verified_only: false } });
  const unknown = await athlete.send(API.updateMe, { body: { isModerator: true } });

  expect(inBody.error?.fields).toEqual({ bodyweightKg: 'Write "bodyWeightKg" as "bodyweightKg".' });
  expect(inQuery.error?.message).toBe('Write "verified_only" as "verifiedOnly".');
  expect(unknown).toMatchObject({ status: 200, body: { isModerator: false } });
});

test.each([
  [API.updateMe, { autoSaveToLibrary: "no" }, "autoSaveToLibrary must be of type boolean."],
  [API.updateMe, { bodyweightKg: "83" }, "Bodyweight must be a number, not text."],
  [API.updateMe, [], "The request's body must be of type object."],
  [API.updateMe, { town: 50667 }, "Town must be text."],
  [API.updateMe, { alerts: { Follow: false } }, 'alerts has no "Follow".'],
  [API.markRead, { ids: Array(201).fill(athlete.id) }, "ids can be at most 200 items."],
  [API.refreshSession, {}, "refreshToken is needed."],
])("a refusal names the field and the cause (%#)", async (endpoint, body, message) => {
  expect(await athlete.send(endpoint, { body })).toMatchObject({ status: 422, error: { message } });
});

test.each([
  ["GET", "/search?q=Köln&q=Ulm", undefined, "Give q only once."],
  ["GET", "/search?q=K%F6ln", undefined, "q must be UTF-8."],
  ["PATCH", "/me", Buffer.from('{"town": "Köln"}', "latin1"), "The request's body must be UTF-8."],
])("%s %s is refused, and not misread", async (method, path, body, message) => {
  const response = await fetch(server.url + path, { method, body, headers: signedIn });

  expect([response.status, await response.json()]).toMatchObject([422, { error: { message } }]);
});

test("a client that offers HTTP/2 is answered in HTTP/1.1", async () => {
  const headers = { ...signedIn, Connection: "Upgrade, HTTP2-Settings", Upgrade: "h2c" };
  const sent = request(`${server.url}/me`, { method: "PATCH", headers }).end('{"town": "Köln"}');

  const [response] = await once(sent, "response");

  expect(await json(response)).toMatchObject({ town: "Köln" });
});
