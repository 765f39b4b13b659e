import { type Job, job } from "../../services/jobs/job";
import { SWEEP_AVATAR, sweepAvatar } from "./avatar";
import { PURGE_ACCOUNT, purgeAccount } from "./deletion";

export const accountJobs: Job[] = [
  job(SWEEP_AVATAR, sweepAvatar),
  job(PURGE_ACCOUNT, purgeAccount),
];
