import { API } from "@sidejudge/core";
import sharp from "sharp";
import { describe, expect, test } from "vitest";

import { appClient } from "../../../../test/app-client";
import { serverForFile } from "../../../../test/server/suite";

const server = await serverForFile();

const DAY_MS = 24 * 60 * 60 * 1000;

async function signedIn() {
  const member = await server.athlete();
  return { member, ...appClient(server.url, member) };
}

describe("a call", () => {
  test("fills in the path and the query, whatever their characters", async () => {
    const { api } = await signedIn();
    const other = await server.athlete({ displayName: "Jörð & Co +1" });

    const athlete = await api.callApi(API.getAthlete, { params: { id: other.id } });
    const hits = await api.callApi(API.search, { query: { q: "Jörð & Co +1" } });

    expect(athlete.displayName).toBe("Jörð & Co +1");
    expect(hits.items[0]?.id).toBe(other.id);
    await expect(api.callApi(API.getAthlete, { params: { id: "../me" } })).rejects.toMatchObject({
      kind: "refused",
    });
  });

  test("fails with the server's own words on a 422 and a 403", async () => {
    const { api } = await signedIn();
    await expect(api.callApi(API.updateMe, { body: { displayName: "ab" } })).rejects.toMatchObject({
      status: 422,
      message: "Display name needs at least 3 characters.",
      fields: { displayName: "Display name needs at least 3 characters." },
    });
    await expect(api.callApi(API.listModerationCases, { query: {} })).rejects.toMatchObject({
      status: 403,
      message: expect.stringMatching(/moderator/i),
    });
  });

  test("downloads a file as text", async () => {
    const { api, member } = await signedIn();
    expect(await api.downloadText(API.exportAccount)).toContain(member.user.email);
  });
});

describe("an expired access token", () => {
  test("is refreshed once for all the calls and tabs that meet it", async () => {
    const { api, member, writes, anotherTab } = await signedIn();
    server.advanceClock(DAY_MS);

    const tabs = [api, api, anotherTab(), anotherTab()];
    const users = await Promise.all(tabs.map((tab) => tab.callApi(API.getMe)));

    expect(users.map(({ id }) => id)).toEqual(tabs.map(() => member.id));
    expect(writes).toHaveLength(1);
  });

  test("does not lose an upload", async () => {
    const { api } = await signedIn();
    const picture = sharp({ create: { width: 64, height: 64, channels: 3, background: "red" } });
    const file = new Blob([new Uint8Array(await picture.png().toBuffer())]);
    server.advanceClock(DAY_MS);

    const user = await api.sendForm(API.setAvatar, { file });

    expect(user.avatarUrl).toMatch(/^\/media\//);
  });

  test("signs the user out where the refresh is refused", async () => {
    const { api, member, writes } = await signedIn();
    await server.signedOut.call(API.logOut, { body: { refreshToken: member.refreshToken } });

    await expect(api.callApi(API.getMe)).rejects.toMatchObject({ status: 401 });
    expect(writes).toEqual([null]);
  });

  test("never has one account's request repeated as the next account's", async () => {
    const { api, session } = await signedIn();
    server.advanceClock(DAY_MS);
    const next = await server.athlete({ town: "Bergen" });

    const request = api.callApi(API.updateMe, { body: { town: "Leeds" } });
    await session.write(next);

    await expect(request).rejects.toMatchObject({ status: 401 });
    expect((await next.call(API.getMe)).town).toBe("Bergen");
  });
});

test("a wrong password leaves the present sign-in alone", async () => {
  const { api, member, writes } = await signedIn();
  const body = { email: member.user.email, password: "not the password" };
  await expect(api.callApi(API.logIn, { body })).rejects.toMatchObject({ status: 401 });
  expect(writes).toEqual([]);
});
