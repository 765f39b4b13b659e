import { sql } from "drizzle-orm";
import { check, customType, index, pgTable, smallint, uuid } from "drizzle-orm/pg-core";

import { gyms, users } from "./users";

/** In byte order, whatever the database's locale, all that starts with a prefix is one range. */
const byteOrderedText = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

/** An athlete's or a gym's name, from each of its words on. */
export const searchTerms = pgTable(
  "search_terms",
  {
    term: byteOrderedText("term").notNull(),
    /** Which of the name's words the term starts at, from 0. */
    word: smallint("word").notNull(),
    userId: uuid("user_id").references(() => users.id, { onDelete: "cascade" }),
    gymId: uuid("gym_id").references(() => gyms.id, { onDelete: "cascade" }),
  },
  (table) => [
    index("search_terms_athletes_idx")
      .on(table.term, table.word, table.userId)
      .where(sql`${table.userId} is not null`),
    index("search_terms_gyms_idx")
      .on(table.term, table.word, table.gymId)
      .where(sql`${table.gymId} is not null`),
    index("search_terms_user_idx").on(table.userId),
    index("search_terms_gym_idx")
      .on(table.gymId)
      .where(sql`${table.gymId} is not null`),
    check("search_terms_one_owner", sql`num_nonnulls(${table.userId}, ${table.gymId}) = 1`),
  ],
);
