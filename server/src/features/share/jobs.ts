import { RENDER_SHARE, renderShare } from "./render";
import { type Job, job } from "../../services/jobs/job";

export const shareJobs: Job[] = [job(RENDER_SHARE, renderShare)];
