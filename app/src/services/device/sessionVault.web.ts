import { type Session, sessionSchema } from "@sidejudge/core";

import type { SessionVault } from "./sessionVault.types";

const KEY = "sidejudge.session";

async function load(): Promise<Session | null> {
  const stored = localStorage.getItem(KEY);
  return stored ? sessionSchema.parse(JSON.parse(stored)) : null;
}

/** A browser has no secure store. The server's content security policy guards this one. */
export const sessionVault: SessionVault = {
  read: () => load().catch(() => null),
  async write(session) {
    if (session) localStorage.setItem(KEY, JSON.stringify(session));
    else localStorage.removeItem(KEY);
  },
  watch(onChange) {
    window.addEventListener("storage", ({ key }) => {
      if (key === KEY || key === null) onChange();
    });
  },
};
