import type { Discipline } from "@sidejudge/core";

import type { Context } from "../../context";
import type { LiftRow } from "../../db/schema/lifts";
import type { Transaction } from "../../db/types";
import { insertReportOnce, withdrawServerReport } from "../moderation/repository";

/** A little above the best that anyone has lifted without a supportive suit or shirt. */
const HUMAN_LIMIT_DOTS: Record<Discipline, number> = {
  squat: 320,
  bench: 230,
  deadlift: 310,
  ohp: 170,
};

function claimsSuperhuman({ status, visibility, dots, discipline }: LiftRow): boolean {
  return status === "scored" && visibility === "public" && dots > HUMAN_LIMIT_DOTS[discipline];
}

/** Puts a public claim that no one could make before the moderators, until it is taken back. */
export async function reportIfSuperhuman(
  ctx: Context,
  tx: Transaction,
  before: LiftRow,
  after: LiftRow,
): Promise<void> {
  const target = { targetType: "lift", targetId: after.id } as const;
  if (claimsSuperhuman(before) === claimsSuperhuman(after)) return;
  if (claimsSuperhuman(before)) return withdrawServerReport(tx, target);
  // A hidden lift is before them already.
  if (after.hidden) return;
  const reason = `${after.dots} DOTS is beyond what anyone has lifted.`;
  await insertReportOnce(tx, { ...target, reporterId: null, reason, createdAt: ctx.now() });
}
