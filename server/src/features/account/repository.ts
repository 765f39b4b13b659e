import { and, eq, isNotNull, isNull, type SQL } from "drizzle-orm";

import { deletedLifts, lifts } from "../../db/schema/lifts";
import { type UserRow, users } from "../../db/schema/users";
import type { Database, Transaction } from "../../db/types";

type Who = { id: string } | { email: string };

function liveUser(who: Who): SQL | undefined {
  const named = "id" in who ? eq(users.id, who.id) : eq(users.email, who.email);
  return and(named, isNull(users.deletedAt));
}

export async function findUser(db: Database, who: Who): Promise<UserRow | undefined> {
  const [user] = await db.select().from(users).where(liveUser(who));
  return user;
}

export async function lockUser(tx: Transaction, who: Who): Promise<UserRow | undefined> {
  const [user] = await tx.select().from(users).where(liveUser(who)).for("no key update");
  return user;
}

/** Gives nothing where the address already has an account. */
export async function insertUser(
  tx: Transaction,
  values: typeof users.$inferInsert,
): Promise<UserRow | undefined> {
  const [user] = await tx.insert(users).values(values).onConflictDoNothing().returning();
  return user;
}

export async function updateUser(
  db: Database,
  id: string,
  changes: Partial<UserRow>,
): Promise<void> {
  await db.update(users).set(changes).where(liveUser({ id }));
}

export async function listLiftIds(db: Database, userId: string): Promise<string[]> {
  const rows = await db.select({ id: lifts.id }).from(lifts).where(eq(lifts.userId, userId));
  return rows.map(({ id }) => id);
}

/** Every other row of the user's goes with this one. */
export async function eraseUser(tx: Transaction, userId: string): Promise<void> {
  await tx
    .insert(deletedLifts)
    .select(tx.select({ id: lifts.id }).from(lifts).where(eq(lifts.userId, userId)))
    .onConflictDoNothing();
  await tx.delete(users).where(and(eq(users.id, userId), isNotNull(users.deletedAt)));
}
