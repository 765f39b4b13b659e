import { matchKey, NOTIFICATION_TYPES, type UserChanges } from "@sidejudge/core";

import { updateUser } from "./repository";
import { lockOwnUser } from "./user";
import type { Context } from "../../context";
import { violates } from "../../db/errors";
import type { UserRow } from "../../db/schema/users";
import { invalid } from "../../http/errors";
import { checkGymId } from "../gyms/service";
import { indexName } from "../search/repository";

function columnsFor(
  user: UserRow,
  { alerts, ...fields }: UserChanges,
  now: Date,
): Partial<UserRow> {
  const { displayName, sex, bodyweightKg, country } = { ...user, ...fields };
  const complete = displayName && sex && bodyweightKg && country;
  return {
    ...fields,
    nameKey: displayName && matchKey(displayName),
    onboardedAt: user.onboardedAt ?? (complete ? now : null),
    mutedAlerts: NOTIFICATION_TYPES.filter(
      (type) => !(alerts?.[type] ?? !user.mutedAlerts.includes(type)),
    ),
  };
}

export async function changeProfile(
  ctx: Context,
  userId: string,
  changes: UserChanges,
): Promise<void> {
  await checkGymId(ctx, changes.gymId);
  try {
    await ctx.db.transaction(async (tx) => {
      const user = await lockOwnUser(tx, userId);
      await updateUser(tx, userId, columnsFor(user, changes, ctx.now()));
      if (changes.displayName) await indexName(tx, { userId }, changes.displayName);
    });
  } catch (error) {
    if (!violates(error, "users_name_key_uidx")) throw error;
    throw invalid({ displayName: "That display name is taken. Choose another." });
  }
}
