import type { Session } from "@sidejudge/core";

import {
  type ApiClient,
  createApiClient,
  type SessionKeeper,
} from "../app/src/services/api/client";
import { createLocks } from "../app/src/services/device/locks";

type AppClient = {
  api: ApiClient;
  session: SessionKeeper;
  /** Every session stored since the first. Null is a sign-out. */
  writes: (Session | null)[];
  anotherTab(): ApiClient;
};

/** The app's own API client, with its sign-in kept in memory. */
export function appClient(baseUrl: string, first: Session): AppClient {
  const locks = createLocks();
  const writes: (Session | null)[] = [];
  const session: SessionKeeper = {
    read: () => [first, ...writes].at(-1) ?? null,
    write: (next) => void writes.push(next),
    exclusively: (task) => locks.request("session", task),
  };
  const anotherTab = (): ApiClient => createApiClient({ baseUrl, session });
  return { api: anotherTab(), session, writes, anotherTab };
}
