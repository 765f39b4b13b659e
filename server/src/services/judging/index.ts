export type { Judgement, JudgeRequest, VideoJudge } from "./types";
export { createVideoJudge } from "./video-judge";
