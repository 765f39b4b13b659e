import type { Page, ReportTarget } from "@sidejudge/core";
import { and, eq, notExists, sql } from "drizzle-orm";
import { alias, unionAll } from "drizzle-orm/pg-core";

import type { Target } from "./repository";
import { lifts } from "../../db/schema/lifts";
import { reports } from "../../db/schema/reports";
import { comments } from "../../db/schema/social";
import type { Database } from "../../db/types";
import { byTime, PAGE_FETCH, toPage } from "../../http/cursor";

/** Each reported item once, the one that has waited longest first. */
export async function findReportedItems(db: Database, cursor?: string): Promise<Page<Target>> {
  const { id, targetType, targetId, createdAt } = reports;
  const { rest, order } = byTime(createdAt, id, cursor, "oldest");
  const other = alias(reports, "other");
  const earlierReport = db
    .select({ id: other.id })
    .from(other)
    .where(
      and(
        eq(other.targetId, targetId),
        eq(other.targetType, targetType),
        eq(other.status, "open"),
        sql`(${other.createdAt}, ${other.id}) < (${createdAt}, ${id})`,
      ),
    );
  const rows = await db
    .select({ id, targetType, targetId, createdAt })
    .from(reports)
    .where(and(eq(reports.status, "open"), notExists(earlierReport), rest))
    .orderBy(...order)
    .limit(PAGE_FETCH);
  return toPage(rows, (row) => [row.createdAt, row.id]);
}

/** Hidden lifts and comments together, newest first. */
export async function findHiddenItems(db: Database, cursor?: string): Promise<Page<Target>> {
  const hiddenIn = (items: typeof lifts | typeof comments, targetType: ReportTarget) => {
    const { rest, order } = byTime(items.createdAt, items.id, cursor);
    return db
      .select({
        targetType: sql<ReportTarget>`${targetType}::text`,
        targetId: items.id,
        createdAt: items.createdAt,
      })
      .from(items)
      .where(and(eq(items.hidden, true), rest))
      .orderBy(...order)
      .limit(PAGE_FETCH);
  };
  const rows = await unionAll(hiddenIn(lifts, "lift"), hiddenIn(comments, "comment"))
    .orderBy(sql`created_at desc, id desc`)
    .limit(PAGE_FETCH);
  return toPage(rows, (row) => [row.createdAt, row.targetId]);
}
