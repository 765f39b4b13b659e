import { API, type Session, type User } from "@sidejudge/core";

import { callApi } from "@/services/api";
import { replaceSession } from "@/services/session/store";

type Credentials = { email: string; password: string };

/** The device changes at once. The server is told of the ended sign-in if it can be reached. */
async function switchTo(session: Session | null): Promise<void> {
  const ended = await replaceSession(session);
  if (ended) callApi(API.logOut, { body: { refreshToken: ended.refreshToken } }).catch(() => null);
}

export async function offersMagicLinks(): Promise<boolean> {
  return (await callApi(API.getSignInMethods)).magicLink;
}

export function signUp(credentials: Credentials): Promise<void> {
  return callApi(API.signUp, { body: credentials }).then(switchTo);
}

export function signIn(credentials: Credentials): Promise<void> {
  return callApi(API.logIn, { body: credentials }).then(switchTo);
}

export function sendMagicLink(email: string): Promise<void> {
  return callApi(API.sendMagicLink, { body: { email } });
}

/** `beforeEntering` runs once the link is accepted, while the screens are still the old ones. */
export async function signInByLink(
  token: string,
  beforeEntering: (user: User) => void,
): Promise<User> {
  const session = await callApi(API.verifyMagicLink, { body: { token } });
  beforeEntering(session.user);
  await switchTo(session);
  return session.user;
}

export function signOut(): Promise<void> {
  return switchTo(null);
}
