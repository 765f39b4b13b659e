import { NOTIFICATION_TYPES, type User } from "@sidejudge/core";

import { findUser, lockUser } from "./repository";
import type { Context } from "../../context";
import type { UserRow } from "../../db/schema/users";
import type { Transaction } from "../../db/types";
import { unauthorized } from "../../http/errors";
import { findGym } from "../gyms/repository";

/** The account as its owner sees it. */
export async function readUser(ctx: Context, id: string): Promise<User> {
  const row = await findUser(ctx.db, { id });
  if (!row) throw unauthorized();
  const alerts = NOTIFICATION_TYPES.map((type) => [type, !row.mutedAlerts.includes(type)]);
  return {
    id,
    email: row.email,
    onboarded: row.onboardedAt !== null,
    hasPassword: row.passwordHash !== null,
    displayName: row.displayName,
    avatarUrl: ctx.media.url(row.avatarKey, id),
    sex: row.sex,
    bodyweightKg: row.bodyweightKg,
    heightCm: row.heightCm,
    unit: row.unit,
    country: row.country,
    town: row.town,
    gymId: row.gymId,
    gym: row.gymId ? await findGym(ctx.db, row.gymId) : null,
    isModerator: row.isModerator,
    autoSaveToLibrary: row.autoSaveToLibrary,
    alerts: Object.fromEntries(alerts),
    createdAt: row.createdAt.toISOString(),
  };
}

/** Locks the caller's account, which may have been deleted since the request was admitted. */
export async function lockOwnUser(tx: Transaction, id: string): Promise<UserRow> {
  const user = await lockUser(tx, { id });
  if (!user) throw unauthorized();
  return user;
}
