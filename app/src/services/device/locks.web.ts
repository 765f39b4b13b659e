import { chainedLocks } from "./chainedLocks";
import type { Locks } from "./locks.types";

/** Web Locks hold across tabs. A page on plain HTTP has none, and no camera either. */
export function createLocks(): Locks {
  if (!("locks" in navigator)) return chainedLocks();
  return { request: async (name, task) => await navigator.locks.request(name, task) };
}
