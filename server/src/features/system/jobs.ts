import type { Job } from "../../services/jobs/job";

export const systemJobs: Job[] = [];
