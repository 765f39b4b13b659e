import { lt } from "drizzle-orm";

import { rateLimits } from "../../db/schema/operations";
import { type Job, recurring } from "../../services/jobs/job";

export const systemJobs: Job[] = [
  recurring("sweep_rate_limits", "47 * * * *", async ({ db, now }) => {
    await db.delete(rateLimits).where(lt(rateLimits.expireMs, now().getTime()));
  }),
];
