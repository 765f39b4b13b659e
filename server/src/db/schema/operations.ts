import { bigint, integer, pgTable, text } from "drizzle-orm/pg-core";

import { instant } from "./columns";

/** The columns, in this order, are those that rate-limiter-flexible's PostgreSQL store writes. */
export const rateLimits = pgTable("rate_limits", {
  key: text("key").primaryKey(),
  points: integer("points").notNull().default(0),
  expireMs: bigint("expire", { mode: "number" }),
});

/** Jobs that are locked by a worker with no recent heartbeat are handed to another. */
export const workerHeartbeats = pgTable("worker_heartbeats", {
  workerId: text("worker_id").primaryKey(),
  seenAt: instant("seen_at").notNull().defaultNow(),
});
