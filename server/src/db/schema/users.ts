import type { NotificationType } from "@sidejudge/core";
import { sql } from "drizzle-orm";
import {
  type AnyPgColumn,
  boolean,
  doublePrecision,
  index,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { instant } from "./columns";
import { sexEnum, unitEnum } from "./enums";

// Users and gyms refer to each other, so they share a file. A `nameKey` or `townKey` is the
// `matchKey` of the text beside it.

export const users = pgTable(
  "users",
  {
    id: uuid("id").primaryKey().defaultRandom(),
    email: text("email").notNull(),
    emailConfirmedAt: instant("email_confirmed_at"),
    passwordHash: text("password_hash"),
    displayName: text("display_name"),
    nameKey: text("name_key"),
    avatarKey: text("avatar_key"),
    sex: sexEnum("sex"),
    bodyweightKg: doublePrecision("bodyweight_kg"),
    heightCm: doublePrecision("height_cm"),
    unit: unitEnum("unit").notNull().default("kg"),
    country: text("country"),
    town: text("town"),
    gymId: uuid("gym_id").references((): AnyPgColumn => gyms.id, { onDelete: "set null" }),
    isModerator: boolean("is_moderator").notNull().default(false),
    autoSaveToLibrary: boolean("auto_save_to_library").notNull().default(true),
    mutedAlerts: text("muted_alerts").array().$type<NotificationType[]>().notNull().default([]),
    /** Set once name, sex, bodyweight and country are all given. None can be taken away again. */
    onboardedAt: instant("onboarded_at"),
    createdAt: instant("created_at").notNull().defaultNow(),
    /** Hides the account until it is purged. Its address and name are free again at once. */
    deletedAt: instant("deleted_at"),
  },
  (table) => [
    uniqueIndex("users_email_uidx")
      .on(table.email)
      .where(sql`${table.deletedAt} is null`),
    uniqueIndex("users_name_key_uidx")
      .on(table.nameKey)
      .where(sql`${table.deletedAt} is null`),
    index("users_name_trgm_idx").using("gin", table.nameKey.op("gin_trgm_ops")),
    index("users_gym_id_idx").on(table.gymId),
    index("users_deleted_idx")
      .on(table.id)
      .where(sql`${table.deletedAt} is not null`),
  ],
);
export type UserRow = typeof users.$inferSelect;

export const gyms = pgTable(
  "gyms",
  {
    id: uuid("id").primaryKey().defaultRandom(),
    name: text("name").notNull(),
    nameKey: text("name_key").notNull(),
    town: text("town").notNull(),
    townKey: text("town_key").notNull(),
    country: text("country").notNull(),
    createdBy: uuid("created_by").references((): AnyPgColumn => users.id, { onDelete: "set null" }),
    createdAt: instant("created_at").notNull().defaultNow(),
  },
  (table) => [
    uniqueIndex("gyms_name_place_uidx").on(table.nameKey, table.townKey, table.country),
    index("gyms_name_trgm_idx").using("gin", table.nameKey.op("gin_trgm_ops")),
    index("gyms_created_by_idx").on(table.createdBy),
  ],
);
export type GymRow = typeof gyms.$inferSelect;
