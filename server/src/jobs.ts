import { accountJobs } from "./features/account/jobs";
import { analysisJobs } from "./features/analysis/jobs";
import { authJobs } from "./features/auth/jobs";
import { mediaJobs } from "./features/media/jobs";
import { shareJobs } from "./features/share/jobs";
import { systemJobs } from "./features/system/jobs";
import { uploadJobs } from "./features/uploads/jobs";
import type { Job } from "./services/jobs/job";

export const JOBS: Job[] = [
  ...accountJobs,
  ...analysisJobs,
  ...authJobs,
  ...mediaJobs,
  ...shareJobs,
  ...systemJobs,
  ...uploadJobs,
];
