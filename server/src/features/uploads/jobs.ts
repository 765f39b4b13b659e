import { discardUpload } from "./chunks";
import { lockAbandoned } from "./repository";
import { type Job, recurring } from "../../services/jobs/job";

/** The lift stays, and its device can send the take again. */
const ABANDONED_AFTER_MS = 7 * 24 * 3600_000;

export const uploadJobs: Job[] = [
  recurring("sweep_uploads", "17 * * * *", ({ db, now }) =>
    db.transaction(async (tx) => {
      const since = new Date(now().getTime() - ABANDONED_AFTER_MS);
      for (const liftId of await lockAbandoned(tx, since)) await discardUpload(tx, liftId);
    }),
  ),
];
