import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { boardEnum, sexEnum, weightClassEnum } from "./enums";
import { users } from "./users";

/** Each lift or total that is its athlete's best under at least one kind of filter. */
export const boardEntries = pgTable(
  "board_entries",
  {
    userId: uuid("user_id")
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** One lift, or a total's squat, bench and deadlift. */
    liftIds: uuid("lift_ids").array().notNull(),
    board: boardEnum("board").notNull(),
    /** A bit for each kind of filter under which this entry is its athlete's row. */
    scopes: bigint("scopes", { mode: "number" }).notNull(),
    dots: doublePrecision("dots").notNull(),
    /** The last lift's arrival, negated, so that both halves of the order run the same way. */
    seniority: bigint("seniority", { mode: "number" }).notNull(),
    weightKg: doublePrecision("weight_kg").notNull(),
    bodyweightKg: doublePrecision("bodyweight_kg").notNull(),
    verified: boolean("verified").notNull(),
    sex: sexEnum("sex").notNull(),
    weightClass: weightClassEnum("weight_class").notNull(),
    // A total has a place only where its three lifts share it.
    country: text("country"),
    townKey: text("town_key"),
    gymId: uuid("gym_id"),
  },
  (table) => {
    // The order, then what a filter tests, so that counting never leaves the index.
    const ranked = [table.dots, table.seniority, table.scopes, table.sex, table.weightClass];
    return [
      primaryKey({ columns: [table.userId, table.liftIds] }),
      index("board_entries_global_idx").on(table.board, ...ranked),
      index("board_entries_class_idx").on(
        table.board,
        table.weightClass,
        table.dots,
        table.seniority,
        table.scopes,
        table.country,
      ),
      index("board_entries_country_idx").on(table.board, table.country, ...ranked),
      index("board_entries_town_idx")
        .on(table.board, table.townKey, ...ranked, table.country)
        .where(sql`${table.townKey} is not null`),
      index("board_entries_gym_idx")
        .on(table.board, table.gymId, ...ranked, table.country, table.townKey)
        .where(sql`${table.gymId} is not null`),
    ];
  },
);
export type BoardEntry = typeof boardEntries.$inferSelect;

/** How many athletes stand at each whole DOTS point, on the boards too large to count through. */
export const boardCounts = pgTable(
  "board_counts",
  {
    /** A board under one filter without a town or a gym. */
    ranking: text("ranking").notNull(),
    wholeDots: smallint("whole_dots").notNull(),
    athletes: integer("athletes").notNull(),
  },
  (table) => [primaryKey({ columns: [table.ranking, table.wholeDots] })],
);
export type BoardCount = typeof boardCounts.$inferSelect;
