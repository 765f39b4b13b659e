import type { Session } from "@sidejudge/core";

/** The sign-in as the device stores it. */
export type SessionVault = {
  read(): Promise<Session | null>;
  write(session: Session | null): Promise<void>;
  /** Reports a change made in another tab. */
  watch(onChange: () => void): void;
};
