import type { Session, User } from "@sidejudge/core";
import { replaceEqualDeep } from "@tanstack/react-query";
import { create } from "zustand";

import type { SessionKeeper } from "@/services/api/client";
import { createLocks } from "@/services/device/locks";
import { sessionVault } from "@/services/device/sessionVault";

type SessionState = {
  restored: boolean;
  /** Null while signed out. */
  accountId: string | null;
  /** Outlasts a sign-out, for the screens that are still closing. */
  lastUser: User | null;
  /** Whether the server ended the last sign-in, and not the user. */
  expelled: boolean;
};

export const useSession = create<SessionState>(() => ({
  restored: false,
  accountId: null,
  lastUser: null,
  expelled: false,
}));

function show(session: Session | null, expelled = false): void {
  useSession.setState(({ lastUser }) => ({
    expelled,
    restored: true,
    accountId: session?.user.id ?? null,
    lastUser: session ? replaceEqualDeep(lastUser, session.user) : lastUser,
  }));
}

function store(session: Session | null, expelled?: boolean): Promise<void> {
  return sessionVault.write(session).finally(() => show(session, expelled));
}

const locks = createLocks();
let leaving = false;

export const sessionKeeper = {
  read: sessionVault.read,
  write: (session): Promise<void> => store(session, session === null && !leaving),
  exclusively: <T>(task: () => Promise<T>): Promise<T> => locks.request("sidejudge.session", task),
} satisfies SessionKeeper;

/** Reads the stored sign-in. It asks no server, so the app also opens offline. */
export async function restoreSession(): Promise<void> {
  show(await sessionVault.read());
}

sessionVault.watch(() => void restoreSession());

/** Signs in or out, and returns the session that this ends. */
export function replaceSession(session: Session | null): Promise<Session | null> {
  return sessionKeeper.exclusively(async () => {
    const previous = await sessionKeeper.read();
    await store(session);
    return previous;
  });
}

/** Runs a task in which the server ends the sign-in at the user's wish. */
export async function leaveWillingly(task: () => Promise<void>): Promise<void> {
  leaving = true;
  try {
    await task();
  } catch (error) {
    useSession.setState(({ accountId }) => ({ expelled: accountId === null }));
    throw error;
  } finally {
    leaving = false;
  }
}

/** Keeps the server's latest word on the user, unless they have signed out since. */
export function rememberUser(user: User): Promise<User> {
  return sessionKeeper.exclusively(async () => {
    const stored = await sessionKeeper.read();
    if (stored?.user.id === user.id) await store({ ...stored, user });
    return user;
  });
}
