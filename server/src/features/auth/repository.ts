import { and, eq, gt, isNotNull, isNull, lt, ne } from "drizzle-orm";

import { magicLinks, type SessionRow, sessions } from "../../db/schema/sessions";
import { users } from "../../db/schema/users";
import type { Database, Transaction } from "../../db/types";
import type { SignedInViewer } from "../../http/route";

export async function insertSession(tx: Transaction, session: SessionRow): Promise<void> {
  await tx.insert(sessions).values(session);
}

export async function lockSession(tx: Transaction, id: string): Promise<SessionRow | undefined> {
  const [session] = await tx.select().from(sessions).where(eq(sessions.id, id)).for("update");
  return session;
}

export async function updateSession(
  tx: Transaction,
  { id, generation, refreshedAt }: SessionRow,
): Promise<void> {
  await tx.update(sessions).set({ generation, refreshedAt }).where(eq(sessions.id, id));
}

export async function findViewer(db: Database, sessionId: string): Promise<SignedInViewer | null> {
  const [viewer] = await db
    .select({
      id: users.id,
      isModerator: users.isModerator,
      onboarded: isNotNull(users.onboardedAt).mapWith(Boolean),
      sessionId: sessions.id,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.id, sessionId), isNull(users.deletedAt)));
  return viewer ?? null;
}

export async function listSessionIds(db: Database, userId: string): Promise<string[]> {
  const rows = await db
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.userId, userId));
  return rows.map(({ id }) => id);
}

/** Which of a user's sessions: all, unless one is named. */
export type SessionChoice = { only?: string; except?: string };

export async function deleteSessions(
  tx: Transaction,
  userId: string,
  { only, except }: SessionChoice,
): Promise<void> {
  await tx
    .delete(sessions)
    .where(
      and(
        eq(sessions.userId, userId),
        only ? eq(sessions.id, only) : undefined,
        except ? ne(sessions.id, except) : undefined,
      ),
    );
}

export async function deleteSessionsIdleSince(db: Database, since: Date): Promise<void> {
  await db.delete(sessions).where(lt(sessions.refreshedAt, since));
}

export async function insertMagicLink(
  db: Database,
  link: typeof magicLinks.$inferInsert,
): Promise<void> {
  await db.insert(magicLinks).values(link);
}

/** The address that a link was sent to, while the link is good. */
export async function findMagicLinkAddress(
  db: Database,
  tokenHash: string,
  now: Date,
): Promise<string | undefined> {
  const [link] = await db
    .select()
    .from(magicLinks)
    .where(and(eq(magicLinks.tokenHash, tokenHash), gt(magicLinks.expiresAt, now)));
  return link?.email;
}

/** Uses a link up. False where it is gone already. */
export async function takeMagicLink(tx: Transaction, tokenHash: string): Promise<boolean> {
  const taken = await tx.delete(magicLinks).where(eq(magicLinks.tokenHash, tokenHash)).returning();
  return taken.length > 0;
}

export async function deleteMagicLinksTo(tx: Transaction, email: string): Promise<void> {
  await tx.delete(magicLinks).where(eq(magicLinks.email, email));
}

export async function deleteExpiredMagicLinks(db: Database, now: Date): Promise<void> {
  await db.delete(magicLinks).where(lt(magicLinks.expiresAt, now));
}
