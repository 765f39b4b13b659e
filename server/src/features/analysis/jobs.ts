import { MAKE_PLAYABLE, makePlayable } from "./playback";
import { analyseLift } from "./service";
import { ANALYSE_LIFT } from "./start";
import { type Job, job } from "../../services/jobs/job";

export const analysisJobs: Job[] = [
  job(ANALYSE_LIFT, analyseLift),
  job(MAKE_PLAYABLE, makePlayable),
];
