import { bigint, integer, pgTable, text } from "drizzle-orm/pg-core";

import { instant } from "./columns";

/** The columns, in this order, are those that rate-limiter-flexible's PostgreSQL store writes. */
export const rateLimits = pgTable("rate_limits", {
  key: text("key").primaryKey(),
  points: integer("points").notNull().default(0),
  expireMs: bigint("expire", { mode: "number" }),
});

/** A locked job with no recent heartbeat has lost its worker, and is handed to another. */
export const jobHeartbeats = pgTable("job_heartbeats", {
  jobId: text("job_id").primaryKey(),
  seenAt: instant("seen_at").notNull().defaultNow(),
});
