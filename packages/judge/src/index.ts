export {
  decidingSpans,
  judgeLift,
  type JudgeOptions,
  type TimeSpan,
  withClaimedReps,
  withConditions,
} from "./judge-lift";
export { barPoint, type EvidenceLine, evidenceLines, SKELETON_BONES } from "./overlay";
export { speedLoss } from "./speed-loss";
