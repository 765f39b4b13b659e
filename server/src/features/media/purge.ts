import { z } from "zod";

import { jobKind } from "../../services/jobs/queue";

/** Queue this in the transaction that deletes a lift. */
export const PURGE_LIFT_FILES = jobKind({
  name: "purge_lift_files",
  lane: "chores",
  payload: z.object({ liftId: z.uuid() }),
});

export const PURGE_CHUNKS = jobKind({
  name: "purge_chunks",
  lane: "chores",
  payload: z.object({ uploadId: z.uuid() }),
});

export const PURGE_FILE = jobKind({
  name: "purge_file",
  lane: "chores",
  payload: z.object({ key: z.string() }),
});
