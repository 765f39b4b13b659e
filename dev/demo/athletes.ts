import { API, type User } from "@sidejudge/core";

import { DEMO_ATHLETES, DEMO_PASSWORD, emailOf, type Handle } from "./cast";
import { type Client, createClient } from "../../test/server/client";

type SignedIn = Client & { user: User };
export type DemoClients = Record<Handle, SignedIn>;

export const HANDLES = Object.keys(DEMO_ATHLETES) as Handle[];

/** Signs up, or signs in where an earlier run was cut short. */
async function enrol(url: string, handle: Handle): Promise<SignedIn> {
  const signedOut = createClient(url);
  const body = { email: emailOf(handle), password: DEMO_PASSWORD };
  const signUp = await signedOut.send(API.signUp, { body });
  const { accessToken } = signUp.error ? await signedOut.call(API.logIn, { body }) : signUp.body;
  const client = createClient(url, () => accessToken);

  const { displayName, sex, bodyweightKg, unit, country, town, gymName } = DEMO_ATHLETES[handle];
  const gym = await client.call(API.createGym, { body: { name: gymName, country, town } });
  const profile = { displayName, sex, bodyweightKg, unit, country, town, gymId: gym.id };
  return { ...client, user: await client.call(API.updateMe, { body: profile }) };
}

export async function enrolAthletes(url: string): Promise<DemoClients> {
  const entries = await Promise.all(
    HANDLES.map(async (handle) => [handle, await enrol(url, handle)]),
  );
  const clients: DemoClients = Object.fromEntries(entries);
  for (const handle of HANDLES) {
    for (const followee of DEMO_ATHLETES[handle].follows) {
      await clients[handle].call(API.follow, { params: { id: clients[followee].user.id } });
    }
  }
  return clients;
}
