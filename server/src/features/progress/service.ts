import {
  type Discipline,
  FREQUENT_FAULT_WEEKS,
  type LiftSummary,
  type Page,
  type Progress,
} from "@sidejudge/core";
import { DateTime } from "luxon";

import { mostFrequentFault } from "./frequent-fault";
import { findDeductionsSince, findHistory, findRecordIds } from "./repository";
import type { Context } from "../../context";
import type { Viewer } from "../../http/route";
import { presentSummaries } from "../lifts/presenter";
import { localRecordedAt } from "../lifts/recorded-at";

/** There are at most forty, so they come on one page. */
export async function listRecords(ctx: Context, viewer: Viewer): Promise<Page<LiftSummary>> {
  const recordIds = await findRecordIds(ctx.db, viewer.id);
  return { items: await presentSummaries(ctx, viewer, recordIds), nextCursor: null };
}

export async function readProgress(
  ctx: Context,
  viewer: Viewer,
  discipline: Discipline,
): Promise<Progress> {
  const since = DateTime.fromJSDate(ctx.now()).minus({ weeks: FREQUENT_FAULT_WEEKS }).toJSDate();
  const [history, recent] = await Promise.all([
    findHistory(ctx.db, viewer.id, discipline),
    findDeductionsSince(ctx.db, viewer.id, discipline, since),
  ]);
  const points = history.map((lift) => ({
    ...lift,
    formScore: lift.formScore ?? 0,
    recordedAt: localRecordedAt(lift),
  }));
  return { points, frequentFault: mostFrequentFault(recent) };
}
