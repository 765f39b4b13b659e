import { boolean, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "./columns";
import { users } from "./users";

/** One sign-in on one device. */
export const sessions = pgTable(
  "sessions",
  {
    id: uuid("id").primaryKey().defaultRandom(),
    userId: uuid("user_id")
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** How often the refresh token was traded in. A token names the generation it belongs to. */
    generation: integer("generation").notNull().default(0),
    byMagicLink: boolean("by_magic_link").notNull().default(false),
    refreshedAt: instant("refreshed_at").notNull().defaultNow(),
    createdAt: instant("created_at").notNull().defaultNow(),
  },
  (table) => [index("sessions_user_id_idx").on(table.userId)],
);
export type SessionRow = typeof sessions.$inferSelect;

export const magicLinks = pgTable(
  "magic_links",
  {
    tokenHash: text("token_hash").primaryKey(),
    email: text("email").notNull(),
    expiresAt: instant("expires_at").notNull(),
  },
  (table) => [index("magic_links_email_idx").on(table.email)],
);
