import type { Locks } from "./locks.types";

/** Locks within one running app: a chain of promises for each name. */
export function chainedLocks(): Locks {
  const tails = new Map<string, Promise<unknown>>();
  return {
    request(name, task) {
      const result = (tails.get(name) ?? Promise.resolve()).then(task, task);
      tails.set(name, result);
      return result.finally(() => {
        if (tails.get(name) === result) tails.delete(name);
      });
    },
  };
}
