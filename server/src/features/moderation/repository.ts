import type { ReportStatus } from "@sidejudge/core";
import { and, eq, isNotNull, isNull, or, type SQL } from "drizzle-orm";

import { type ReportRow, reports } from "../../db/schema/reports";
import { users } from "../../db/schema/users";
import type { Database } from "../../db/types";
import { accountStands } from "../athletes/access";
import { ATHLETE_COLUMNS, type NamedAthlete } from "../athletes/presenter";

export type Target = Pick<ReportRow, "targetType" | "targetId">;

/** At least one of the two. */
export type ReportQuery = { targets?: Target[]; reporterId?: string };

function about({ targetType, targetId }: Target): SQL | undefined {
  return and(eq(reports.targetId, targetId), eq(reports.targetType, targetType));
}

function openOn(target: Target): SQL | undefined {
  return and(about(target), eq(reports.status, "open"));
}

export async function findReports(
  db: Database,
  { targets, reporterId }: ReportQuery,
): Promise<{ report: ReportRow; reporter: NamedAthlete | null }[]> {
  if (targets?.length === 0) return [];
  const onTargets = targets && or(...targets.map(about));
  const byReporter = reporterId ? eq(reports.reporterId, reporterId) : undefined;
  return db
    .select({ report: reports, reporter: ATHLETE_COLUMNS })
    .from(reports)
    .leftJoin(users, eq(users.id, reports.reporterId))
    .where(and(onTargets, byReporter, isNull(users.deletedAt)))
    .orderBy(reports.createdAt, reports.id);
}

/** Each reporter has one report of an item, ever, so no one can hide again what was restored. */
export async function insertReportOnce(
  db: Database,
  report: typeof reports.$inferInsert,
): Promise<void> {
  await db.insert(reports).values(report).onConflictDoNothing();
}

export async function withdrawServerReport(db: Database, target: Target): Promise<void> {
  await db.delete(reports).where(and(openOn(target), isNull(reports.reporterId)));
}

/** How many people have an open report on the item. */
export function countReporters(db: Database, target: Target): Promise<number> {
  const { reporterId } = reports;
  return db.$count(reports, and(openOn(target), isNotNull(reporterId), accountStands(reporterId)));
}

/** Resolves to whether any report was open. */
export async function closeReports(
  db: Database,
  target: Target,
  status: ReportStatus,
): Promise<boolean> {
  const closed = await db
    .update(reports)
    .set({ status })
    .where(openOn(target))
    .returning({ id: reports.id });
  return closed.length > 0;
}
