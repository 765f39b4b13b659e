import type { Unit } from "@sidejudge/core";

import { useAccount } from "./useAccount";

export function useUnit(): Unit {
  return useAccount().unit;
}
