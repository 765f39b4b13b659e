import { SWEEP_AVATAR, sweepAvatar } from "./avatar";
import { PURGE_ACCOUNT, purgeAccount } from "./deletion";
import { type Job, job } from "../../services/jobs/job";

export const accountJobs: Job[] = [
  job(SWEEP_AVATAR, sweepAvatar),
  job(PURGE_ACCOUNT, purgeAccount),
];
