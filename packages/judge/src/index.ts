export { type BarBox, barBoxes, type Box } from "./bar-boxes";
export { decidingSpans } from "./deciding-spans";
export { judgeLift, type JudgeOptions } from "./judge-lift";
export { quantile, sum } from "./numbers";
export { barPoint, type EvidenceLine, evidenceLines, SKELETON_BONES } from "./overlay";
export type { TimeSpan, Trace } from "./reps/phase";
export { speedLoss } from "./speed-loss";
export { withClaimedReps, withConditions } from "./verdict/conditions";
