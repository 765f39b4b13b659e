import { API } from "@sidejudge/core";
import { describe, expect, test } from "vitest";

import { logIn } from "./passwords";
import { createClient } from "../../../../test/server/client";
import { newCredentials } from "../../../../test/server/sign-up";
import { serverForFile } from "../../../../test/server/suite";
import { RATES } from "../../services/limiter";
import { findUser } from "../account/repository";

const server = await serverForFile({ settings: { TRUSTED_PROXIES: "1" } });
const { signedOut } = server;

async function signUp() {
  const credentials = newCredentials();
  const session = await signedOut.call(API.signUp, { body: credentials });
  return { credentials, session, client: createClient(server.url, () => session.accessToken) };
}

function logInFrom(forwardedFor: string, body: object) {
  return signedOut.send(API.logIn, { body, headers: { "X-Forwarded-For": forwardedFor } });
}

describe("signing up", () => {
  test("gives tokens and a user who has still to onboard, and stores an argon2id hash", async () => {
    const { session, client } = await signUp();

    expect(await client.call(API.getMe)).toMatchObject({ onboarded: false, hasPassword: true });
    const stored = await findUser(server.ctx.db, { id: session.user.id });
    expect(stored?.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });

  test("names each field at fault", async () => {
    const body = { email: "lifter", password: "short" };
    const { status, error } = await signedOut.send(API.signUp, { body });

    expect(status).toBe(422);
    expect(error?.fields).toEqual({
      email: "Enter an email address, such as name@example.com.",
      password: "Password needs at least 8 characters.",
    });
  });

  test("makes one account of one address, however it is typed and however fast", async () => {
    const { email, password } = newCredentials();
    const answers = await Promise.all(
      [email, ` ${email.toUpperCase()} `].map((typed) =>
        signedOut.send(API.signUp, { body: { email: typed, password } }),
      ),
    );

    expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);
  });
});

describe("signing in", () => {
  test("answers a wrong password and an unknown address alike", async () => {
    const { credentials } = await signUp();
    const wrong = await signedOut.send(API.logIn, { body: { ...credentials, password: "guess" } });
    const unknown = await signedOut.send(API.logIn, { body: newCredentials() });

    expect(wrong).toMatchObject({ status: 401, error: { code: "wrong_credentials" } });
    expect(unknown.text).toBe(wrong.text);
  });

  test.each([
    ["an address of their own choosing", (guess: number) => `192.0.2.${guess}, 198.51.100.7`],
    ["every address of an IPv6 network", (guess: number) => `2001:db8:0:1::${guess}`],
  ])("stops a guesser who uses %s, but not the owner elsewhere", async (_, addressFor) => {
    const { credentials } = await signUp();
    for (let guess = 0; guess < RATES.logInToAccountFromAddress.points; guess++) {
      await logInFrom(addressFor(guess), { ...credentials, password: "guess" });
    }

    const refused = await logInFrom(addressFor(99), credentials);
    expect(refused.status).toBe(429);
    expect(refused.error?.message).toMatch(/^Too many sign-in attempts. Try again in 1\d minutes/);
    expect(Number(refused.headers.get("Retry-After"))).toBeGreaterThan(600);
    expect((await logInFrom("203.0.113.9", credentials)).status).toBe(200);
  });

  test("does not count the times that it succeeds", async () => {
    const { credentials } = await signUp();
    for (let time = 0; time <= RATES.logInToAccountFromAddress.points; time++) {
      expect((await logInFrom("203.0.113.10", credentials)).status).toBe(200);
    }
  });

  test("locks nobody out after a burst of sign-ins with the right password", async () => {
    const { credentials } = await signUp();
    const length = 3 * RATES.logInToAccountFromAddress.points;
    await Promise.all(
      Array.from({ length }, () =>
        logIn(server.ctx, credentials, "203.0.113.12").catch(() => null),
      ),
    );

    expect((await logInFrom("203.0.113.12", credentials)).status).toBe(200);
  });

  test("still works after a hundred people on one gym's address mistype", async () => {
    const { credentials } = await signUp();
    await Promise.all(
      Array.from({ length: 100 }, () => logInFrom("203.0.113.11", newCredentials())),
    );

    expect((await logInFrom("203.0.113.11", credentials)).status).toBe(200);
  });
});

describe("changing the password", () => {
  test("needs the current one", async () => {
    const { client } = await signUp();
    const change = (currentPassword?: string) =>
      client.send(API.setPassword, { body: { currentPassword, password: "a new password" } });

    expect((await change()).error?.fields).toEqual({
      currentPassword: "Enter your current password.",
    });
    expect((await change("guess")).error?.message).toBe("That is not your current password.");
  });

  test("ends the other sign-ins, and the old password", async () => {
    const { client, credentials } = await signUp();
    const { refreshToken } = await signedOut.call(API.logIn, { body: credentials });
    const password = "a new password";

    await client.call(API.setPassword, {
      body: { currentPassword: credentials.password, password },
    });

    expect((await client.send(API.getMe)).status).toBe(200);
    expect((await signedOut.send(API.refreshSession, { body: { refreshToken } })).status).toBe(401);
    expect((await signedOut.send(API.logIn, { body: credentials })).status).toBe(401);
    expect((await signedOut.send(API.logIn, { body: { ...credentials, password } })).status).toBe(
      200,
    );
  });
});
