export const LIFT_STATUSES = ["local", "uploading", "analysing", "scored", "failed"] as const;
export type LiftStatus = (typeof LIFT_STATUSES)[number];

/** For each status, those from which a lift may enter it. */
export const STATUSES_BEFORE: Record<LiftStatus, readonly LiftStatus[]> = {
  local: [],
  uploading: ["local", "failed"],
  analysing: ["uploading", "failed"],
  scored: ["analysing"],
  failed: ["local", "uploading", "analysing"],
};

const RETRY_DELAYS_S = [5, 30, 120, 600, 600];

/** The wait before the next automatic try, or null once the lift waits for its owner. */
export function retryDelayS(failures: number): number | null {
  return RETRY_DELAYS_S[failures - 1] ?? null;
}
