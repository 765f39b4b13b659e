import { API } from "@sidejudge/core";

import { enrolAthletes, HANDLES } from "./athletes";
import { DEMO_PASSWORD, emailOf } from "./cast";
import { postLifts } from "./lifts";
import { createClient } from "../../test/server/client";

/** Made last, so that it also marks a finished seeding. */
const NEWCOMER = { email: emailOf("newcomer"), password: DEMO_PASSWORD };

function printLogins(): void {
  console.log(`Test logins, all with the password ${DEMO_PASSWORD}:`);
  for (const handle of HANDLES) console.log(`  ${emailOf(handle)}`);
  console.log(`  ${NEWCOMER.email} (starts at onboarding)`);
}

/**
 * Fills a running server with demo athletes and lifts through its API, unless it has them.
 * The API appoints no moderators, so the caller does that.
 */
export async function seedDemo(
  url: string,
  appointModerator: (email: string) => Promise<unknown>,
): Promise<void> {
  printLogins();
  const signedOut = createClient(url);
  if (!(await signedOut.send(API.logIn, { body: NEWCOMER })).error) return;

  console.log("Adding demo lifts. Each appears once it has been judged.");
  const clients = await enrolAthletes(url);
  await appointModerator(emailOf("moderator"));
  await postLifts(clients);
  await signedOut.call(API.signUp, { body: NEWCOMER });
  console.log("The demo data is ready.");
}
