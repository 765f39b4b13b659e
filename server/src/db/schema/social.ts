import { sql } from "drizzle-orm";
import { boolean, check, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "./columns";
import { reactionKindEnum } from "./enums";
import { lifts } from "./lifts";
import { users } from "./users";

/** A reference to a user or a lift, whose deletion takes the row along. */
function goesWith(name: string, parent: typeof users | typeof lifts) {
  return uuid(name)
    .notNull()
    .references(() => parent.id, { onDelete: "cascade" });
}

export const follows = pgTable(
  "follows",
  {
    followerId: goesWith("follower_id", users),
    followeeId: goesWith("followee_id", users),
    createdAt: instant("created_at").notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.followerId, table.followeeId] }),
    index("follows_followers_idx").on(table.followeeId, table.createdAt, table.followerId),
    index("follows_following_idx").on(table.followerId, table.createdAt, table.followeeId),
    check("follows_not_self", sql`${table.followerId} <> ${table.followeeId}`),
  ],
);

export const blocks = pgTable(
  "blocks",
  {
    blockerId: goesWith("blocker_id", users),
    blockedId: goesWith("blocked_id", users),
    createdAt: instant("created_at").notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index("blocks_blocked_idx").on(table.blockedId, table.blockerId),
    check("blocks_not_self", sql`${table.blockerId} <> ${table.blockedId}`),
  ],
);

export const reactions = pgTable(
  "reactions",
  {
    liftId: goesWith("lift_id", lifts),
    userId: goesWith("user_id", users),
    kind: reactionKindEnum("kind").notNull(),
    createdAt: instant("created_at").notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.liftId, table.userId, table.kind] }),
    index("reactions_user_idx").on(table.userId, table.createdAt, table.liftId),
  ],
);

export const comments = pgTable(
  "comments",
  {
    id: uuid("id").primaryKey().defaultRandom(),
    liftId: goesWith("lift_id", lifts),
    userId: goesWith("user_id", users),
    body: text("body").notNull(),
    hidden: boolean("hidden").notNull().default(false),
    createdAt: instant("created_at").notNull().defaultNow(),
  },
  (table) => [
    index("comments_lift_idx").on(table.liftId, table.createdAt, table.id),
    index("comments_user_idx").on(table.userId, table.createdAt, table.id),
    index("comments_hidden_idx")
      .on(table.createdAt, table.id)
      .where(sql`${table.hidden}`),
  ],
);
export type CommentRow = typeof comments.$inferSelect;
