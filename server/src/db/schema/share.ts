import { SHARE_STATUSES } from "@sidejudge/core";
import { pgEnum, pgTable, real, text, uuid } from "drizzle-orm/pg-core";

import { lifts } from "./lifts";

export const shareStatusEnum = pgEnum("share_status", SHARE_STATUSES);

/** A lift's latest share video. Its files lie in the lift's folder, and go with it. */
export const shareRenders = pgTable("share_renders", {
  liftId: uuid("lift_id")
    .primaryKey()
    .references(() => lifts.id, { onDelete: "cascade" }),
  /** New for each render, and in its files' names, since a file never changes under its key. */
  id: uuid("id").notNull(),
  cardSha256: text("card_sha256").notNull(),
  status: shareStatusEnum("status").notNull(),
  progress: real("progress").notNull(),
});
export type ShareRenderRow = typeof shareRenders.$inferSelect;
