import type { Report } from "@sidejudge/core";

import { findReports, type ReportQuery } from "./repository";
import type { Context } from "../../context";
import type { Viewer } from "../../http/route";
import { presentAthlete } from "../athletes/presenter";

export async function presentReports(
  ctx: Context,
  viewer: Viewer,
  query: ReportQuery,
): Promise<Report[]> {
  const rows = await findReports(ctx.db, query);
  return rows.map(({ report, reporter }) => ({
    id: report.id,
    targetType: report.targetType,
    targetId: report.targetId,
    reporter: reporter && presentAthlete(ctx, viewer, reporter),
    reason: report.reason,
    status: report.status,
    createdAt: report.createdAt.toISOString(),
  }));
}
