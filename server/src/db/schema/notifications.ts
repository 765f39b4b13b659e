import { sql } from "drizzle-orm";
import { boolean, index, pgTable, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { instant } from "./columns";
import { notificationTypeEnum, reactionKindEnum } from "./enums";
import { lifts } from "./lifts";
import { comments } from "./social";
import { users } from "./users";

export const notifications = pgTable(
  "notifications",
  {
    id: uuid("id").primaryKey().defaultRandom(),
    userId: uuid("user_id")
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    type: notificationTypeEnum("type").notNull(),
    refId: uuid("ref_id")
      .notNull()
      .generatedAlwaysAs(sql`coalesce(lift_id, actor_id)`),
    actorId: uuid("actor_id").references(() => users.id, { onDelete: "cascade" }),
    liftId: uuid("lift_id").references(() => lifts.id, { onDelete: "cascade" }),
    commentId: uuid("comment_id").references(() => comments.id, { onDelete: "cascade" }),
    reaction: reactionKindEnum("reaction"),
    read: boolean("read").notNull().default(false),
    createdAt: instant("created_at").notNull().defaultNow(),
  },
  (table) => [
    index("notifications_inbox_idx").on(table.userId, table.createdAt, table.id),
    index("notifications_unread_idx")
      .on(table.userId, table.type)
      .where(sql`not ${table.read}`),
    // Toggling a follow or a reaction notifies once.
    uniqueIndex("notifications_one_follow_uidx")
      .on(table.userId, table.actorId)
      .where(sql`${table.type} = 'follow'`),
    uniqueIndex("notifications_one_reaction_uidx").on(table.liftId, table.actorId, table.reaction),
    index("notifications_actor_idx").on(table.actorId),
    index("notifications_comment_idx")
      .on(table.commentId)
      .where(sql`${table.commentId} is not null`),
  ],
);
