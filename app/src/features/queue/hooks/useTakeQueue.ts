import { useAccount } from "@/features/account/hooks/useAccount";

import type { TakeQueue } from "../machine/takeQueue";
import { takeQueueOf } from "../repositories/takeRepository";

export function useTakeQueue(): TakeQueue {
  return takeQueueOf(useAccount().id);
}
