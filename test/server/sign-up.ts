import { randomUUID } from "node:crypto";

import { API, type Session, type UserChanges } from "@sidejudge/core";

import { createClient } from "./client";

export function newCredentials(): { email: string; password: string } {
  return { email: `${randomUUID()}@example.com`, password: randomUUID() };
}

export function newProfile(changes: UserChanges = {}): UserChanges {
  const displayName = `Lifter ${randomUUID().slice(0, 8)}`;
  return { displayName, sex: "male", bodyweightKg: 83, country: "DE", ...changes };
}

/** Signs up and finishes onboarding, through HTTP alone. */
export async function signUpAthlete(url: string, credentials = newCredentials()): Promise<Session> {
  const session = await createClient(url).call(API.signUp, { body: credentials });
  const client = createClient(url, () => session.accessToken);
  return { ...session, user: await client.call(API.updateMe, { body: newProfile() }) };
}
