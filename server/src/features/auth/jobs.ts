import { deleteExpiredMagicLinks, deleteSessionsIdleSince } from "./repository";
import { type Job, recurring } from "../../services/jobs/job";
import { TOKEN_LIFETIME_S } from "../../services/tokens";

export const authJobs: Job[] = [
  recurring("sweep_sign_ins", "7 * * * *", async ({ db, now }) => {
    await deleteExpiredMagicLinks(db, now());
    await deleteSessionsIdleSince(db, new Date(now().getTime() - TOKEN_LIFETIME_S.refresh * 1000));
  }),
];
