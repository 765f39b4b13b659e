import { API, type Session } from "@sidejudge/core";
import { describe, expect, test, vi } from "vitest";

import { createClient } from "../../../../test/server/client";
import { newCredentials } from "../../../../test/server/sign-up";
import { serverForFile } from "../../../../test/server/suite";
import { RATES } from "../../services/limiter";

const MINUTE_MS = 60_000;

const server = await serverForFile({ settings: { PUBLIC_URL: "https://lifts.example.com" } });
const { signedOut } = server;

const holderOf = ({ accessToken }: Pick<Session, "accessToken">) =>
  createClient(server.url, () => accessToken);
const refresh = ({ refreshToken }: Pick<Session, "refreshToken">) =>
  signedOut.send(API.refreshSession, { body: { refreshToken } });

async function isSignedIn(session: Pick<Session, "accessToken">) {
  return (await holderOf(session).send(API.getMe)).status === 200;
}

describe("tokens", () => {
  test("an access token expires, and the refresh token gives a new pair", async () => {
    const first = await server.athlete();
    server.advanceClock(16 * MINUTE_MS);
    expect(await isSignedIn(first)).toBe(false);

    const { body: second } = await refresh(first);
    expect(second.refreshToken).not.toBe(first.refreshToken);
    expect(await isSignedIn(second)).toBe(true);
  });

  test("neither stands in for the other", async () => {
    const { accessToken, refreshToken } = await server.athlete();

    expect(await isSignedIn({ accessToken: refreshToken })).toBe(false);
    expect((await refresh({ refreshToken: accessToken })).status).toBe(401);
  });

  test("a refresh whose reply was lost can be repeated, and either reply stays good", async () => {
    const first = await server.athlete();
    const [lost, repeated] = await Promise.all([refresh(first), refresh(first)]);
    expect(await isSignedIn(repeated.body)).toBe(true);

    server.advanceClock(60 * MINUTE_MS);
    expect((await refresh(lost.body)).status).toBe(200);
  });

  test("a traded-in token that turns up after the grace ends the sign-in", async () => {
    const first = await server.athlete();
    const { body: second } = await refresh(first);
    server.advanceClock(16 * MINUTE_MS);

    expect((await refresh(first)).status).toBe(401);
    expect((await refresh(second)).status).toBe(401);
  });

  test("signing out ends that sign-in at once, and no other", async () => {
    const body = newCredentials();
    const phone = await signedOut.call(API.signUp, { body });
    const laptop = await signedOut.call(API.logIn, { body });

    await signedOut.call(API.logOut, { body: phone });

    expect([await isSignedIn(phone), await isSignedIn(laptop)]).toEqual([false, true]);
    expect((await refresh(phone)).status).toBe(401);
  });
});

describe("a magic link", () => {
  async function tokenFor(email: string) {
    await signedOut.call(API.sendMagicLink, { body: { email } });
    const mail = server.mailbox.findLast(({ to }) => to === email);
    return mail!.text.match(/^https:\/\/lifts\.example\.com\/app\/magic\?token=(\w+)$/m)![1];
  }
  const open = (token?: string, device = signedOut) =>
    device.send(API.verifyMagicLink, { body: { token } });

  test("makes an account for a new address, once, and is not stored as sent", async () => {
    const { email } = newCredentials();
    const token = await tokenFor(email);
    const { rows } = await server.ctx.db.execute("select * from magic_links");
    expect(JSON.stringify(rows)).not.toContain(token);

    const answers = await Promise.all([open(token), open(token)]);
    const [used, refused] = answers.sort((a, b) => a.status - b.status);
    expect(used.body.user).toMatchObject({ email, hasPassword: false, onboarded: false });
    expect(refused.error?.code).toBe("dead_link");
  });

  test("lasts ten minutes", async () => {
    const { email } = newCredentials();
    const [prompt, late] = [await tokenFor(email), await tokenFor(email)];

    server.advanceClock(9 * MINUTE_MS);
    expect((await open(prompt)).status).toBe(200);
    server.advanceClock(MINUTE_MS);
    expect((await open(late)).status).toBe(401);
  });

  test("takes an unconfirmed address back from whoever registered it", async () => {
    const body = newCredentials();
    const squatter = await signedOut.call(API.signUp, { body });

    const { body: owner } = await open(await tokenFor(body.email));

    expect(owner.user).toMatchObject({ id: squatter.user.id, hasPassword: false });
    expect(await isSignedIn(squatter)).toBe(false);
    expect((await signedOut.send(API.logIn, { body })).status).toBe(401);
  });

  test("only confirms the address on a device signed in to it, and ends nothing later", async () => {
    const body = newCredentials();
    const phone = await signedOut.call(API.signUp, { body });

    await open(await tokenFor(body.email), holderOf(phone));
    const { body: laptop } = await open(await tokenFor(body.email));

    expect(laptop.user.hasPassword).toBe(true);
    expect(await isSignedIn(phone)).toBe(true);
  });

  test("lets a forgotten password be replaced, for a while", async () => {
    const body = newCredentials();
    const phone = await signedOut.call(API.signUp, { body });
    const { body: session } = await open(await tokenFor(body.email), holderOf(phone));
    const change = { body: { password: "a new password" } };

    expect((await holderOf(session).send(API.setPassword, change)).status).toBe(200);
    server.advanceClock(31 * MINUTE_MS);
    const later = holderOf((await refresh(session)).body);
    expect((await later.send(API.setPassword, change)).status).toBe(422);
  });

  test("is sent only so often, not counting when the mail server is down", async () => {
    const body = newCredentials();
    const ask = async () => (await signedOut.send(API.sendMagicLink, { body })).status;
    vi.spyOn(server.ctx.mailer!, "send").mockRejectedValueOnce(new Error("Connection refused"));

    expect(await ask()).toBe(503);
    for (let sent = 0; sent < RATES.mailToRecipient.points; sent++) expect(await ask()).toBe(204);
    expect(await ask()).toBe(429);
  });
});

test("the sweeps remove idle sign-ins, dead links and spent limits, and nothing in use", async () => {
  await signedOut.call(API.sendMagicLink, { body: newCredentials() });
  await server.athlete();
  server.advanceClock(181 * 24 * 60 * MINUTE_MS);
  const active = await server.athlete();

  await server.runRecurringJobs();

  const { rows } = await server.ctx.db.execute(
    "select user_id::text as kept from sessions union select email from magic_links union select key from rate_limits",
  );
  expect(rows).toEqual([{ kept: active.id }]);
});
