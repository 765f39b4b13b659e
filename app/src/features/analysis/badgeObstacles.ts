import type { BadgeConditionId, Verdict } from "@sidejudge/core";

/** The conditions whose details do not name their subject. */
const SUBJECTS: Partial<Record<BadgeConditionId, string>> = { depth: "Depth", lockout: "Lockout" };

/** A sentence for each unmet condition. Without a rep all fail, and the coaching gives the cause. */
export function badgeObstacles({ reps, conditions }: Verdict): string[] {
  if (reps.length === 0) return [];
  return conditions
    .filter(({ met }) => !met)
    .map(({ id, detail }) => (SUBJECTS[id] ? `${SUBJECTS[id]} ${detail.toLowerCase()}` : detail));
}
