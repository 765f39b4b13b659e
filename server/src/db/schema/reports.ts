import { sql } from "drizzle-orm";
import { index, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";

import { instant } from "./columns";
import { reportStatusEnum, reportTargetEnum } from "./enums";
import { lifts } from "./lifts";
import { comments } from "./social";
import { users } from "./users";

export const reports = pgTable(
  "reports",
  {
    id: uuid("id").primaryKey().defaultRandom(),
    targetType: reportTargetEnum("target_type").notNull(),
    targetId: uuid("target_id").notNull(),
    // These two give the target a foreign key, so that a report goes with what it is about.
    liftId: uuid("lift_id")
      .generatedAlwaysAs(sql`case when target_type = 'lift' then target_id end`)
      .references(() => lifts.id, { onDelete: "cascade" }),
    commentId: uuid("comment_id")
      .generatedAlwaysAs(sql`case when target_type = 'comment' then target_id end`)
      .references(() => comments.id, { onDelete: "cascade" }),
    /** Null where the server itself raised the report. */
    reporterId: uuid("reporter_id").references(() => users.id, { onDelete: "cascade" }),
    reason: text("reason").notNull(),
    status: reportStatusEnum("status").notNull().default("open"),
    createdAt: instant("created_at").notNull().defaultNow(),
  },
  (table) => [
    unique("reports_once_each_uq")
      .on(table.targetId, table.targetType, table.reporterId)
      .nullsNotDistinct(),
    index("reports_open_idx")
      .on(table.createdAt, table.id)
      .where(sql`${table.status} = 'open'`),
    index("reports_lift_idx").on(table.liftId),
    index("reports_comment_idx").on(table.commentId),
    index("reports_reporter_idx").on(table.reporterId),
  ],
);
export type ReportRow = typeof reports.$inferSelect;
