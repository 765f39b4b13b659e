import { idField } from "@sidejudge/core";

import { PURGE_CHUNKS, PURGE_FILE, PURGE_LIFT_FILES } from "./purge";
import { deletedLiftsAmong, endedUploadsAmong } from "./repository";
import type { Context } from "../../context";
import type { Database } from "../../db/types";
import { type Job, job, recurring } from "../../services/jobs/job";
import { ownerFolder, type OwnerKind } from "../../services/storage/keys";

/** Removes files that outlived their row, such as those written while it was being deleted. */
async function sweepOrphans(
  { db, storage }: Context,
  kind: OwnerKind,
  orphansAmong: (db: Database, ids: string[]) => Promise<string[]>,
): Promise<void> {
  for await (const names of storage.listFolders(kind)) {
    const ids = names.filter((name) => idField.safeParse(name).success);
    for (const id of await orphansAmong(db, ids)) await storage.removeFolder(ownerFolder(kind, id));
  }
}

export const mediaJobs: Job[] = [
  job(PURGE_LIFT_FILES, ({ storage }, { liftId }) =>
    storage.removeFolder(ownerFolder("lifts", liftId)),
  ),
  job(PURGE_CHUNKS, ({ storage }, { uploadId }) =>
    storage.removeFolder(ownerFolder("uploads", uploadId)),
  ),
  job(PURGE_FILE, ({ storage }, { key }) => storage.remove(key)),
  recurring("sweep_orphaned_chunks", "27 * * * *", (ctx) =>
    sweepOrphans(ctx, "uploads", endedUploadsAmong),
  ),
  recurring("sweep_orphaned_lift_files", "37 15 * * *", (ctx) =>
    sweepOrphans(ctx, "lifts", deletedLiftsAmong),
  ),
];
