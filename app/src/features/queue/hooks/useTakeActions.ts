import { useMemo } from "react";

import { useAccount } from "@/features/account/hooks/useAccount";

import type { RecordedTake, TakeNotes } from "../types";
import { useTakeQueue } from "./useTakeQueue";

type TakeActions = {
  keep(recorded: RecordedTake): Promise<void>;
  annotate(liftId: string, notes: TakeNotes): Promise<void>;
  submit(liftId: string): Promise<void>;
  retry(liftId: string): Promise<void>;
  discard(liftId: string): Promise<void>;
  /** For an account that has been deleted. */
  discardAll(): Promise<void>;
};

function explainStorageFailure(cause: unknown): never {
  throw new Error("That could not be saved on this device. Free some space and try again.", {
    cause,
  });
}

/** Each is safe to repeat, works offline, and rejects with a message fit to show. */
export function useTakeActions(): TakeActions {
  const queue = useTakeQueue();
  const saveToPhotos = useAccount().autoSaveToLibrary;
  return useMemo(
    () => ({
      keep: (recorded) => queue.keep(recorded).catch(explainStorageFailure),
      annotate: (liftId, notes) => queue.annotate(liftId, notes).catch(explainStorageFailure),
      submit: (liftId) => queue.submit(liftId, { saveToPhotos }).catch(explainStorageFailure),
      retry: (liftId) => queue.retry(liftId).catch(explainStorageFailure),
      discard: (liftId) => queue.discard(liftId).catch(explainStorageFailure),
      discardAll: () => queue.forgetAll(),
    }),
    [queue, saveToPhotos],
  );
}
