import { randomUUID } from "node:crypto";

import type { Session } from "@sidejudge/core";

import {
  deleteSessions,
  findViewer,
  insertSession,
  lockSession,
  type SessionChoice,
  updateSession,
} from "./repository";
import type { Context } from "../../context";
import type { SessionRow } from "../../db/schema/sessions";
import type { Transaction } from "../../db/types";
import { unauthorized } from "../../http/errors";
import type { SignedInViewer } from "../../http/route";
import { publishSignInsEnded } from "../../services/events";
import { readUser } from "../account/user";

/** For this long a traded-in refresh token still works, since the reply may have been lost. */
const REFRESH_GRACE_MS = 15 * 60_000;

export async function authenticate(ctx: Context, token: string): Promise<SignedInViewer | null> {
  const claims = await ctx.tokens.verify("access", token);
  return claims && findViewer(ctx.db, claims.sessionId);
}

export async function openSession(
  ctx: Context,
  tx: Transaction,
  signIn: Pick<SessionRow, "userId" | "byMagicLink">,
): Promise<SessionRow> {
  const now = ctx.now();
  const session = { ...signIn, id: randomUUID(), generation: 0, createdAt: now, refreshedAt: now };
  await insertSession(tx, session);
  return session;
}

export async function issueTokens(ctx: Context, session: SessionRow): Promise<Session> {
  const claims = { sessionId: session.id, generation: session.generation };
  return {
    accessToken: await ctx.tokens.sign("access", claims),
    refreshToken: await ctx.tokens.sign("refresh", claims),
    user: await readUser(ctx, session.userId),
  };
}

/** Their tokens stop working, and their sockets close, as the transaction commits. */
export async function endSessions(
  tx: Transaction,
  userId: string,
  which: SessionChoice = {},
): Promise<void> {
  await deleteSessions(tx, userId, which);
  await publishSignInsEnded(tx, userId);
}

async function rotate(
  tx: Transaction,
  { sessionId, generation }: { sessionId: string; generation: number },
  now: Date,
): Promise<SessionRow | null> {
  const session = await lockSession(tx, sessionId);
  if (!session) return null;
  // A token is ahead of its session after the database was restored from a backup.
  if (generation >= session.generation) {
    const next = { ...session, generation: generation + 1, refreshedAt: now };
    await updateSession(tx, next);
    return next;
  }
  const sinceMs = now.getTime() - session.refreshedAt.getTime();
  if (generation === session.generation - 1 && sinceMs < REFRESH_GRACE_MS) return session;
  // A token this old is a copy, and there is no telling which holder is the thief.
  await endSessions(tx, session.userId, { only: sessionId });
  return null;
}

export async function refreshSession(ctx: Context, refreshToken: string): Promise<Session> {
  const claims = await ctx.tokens.verify("refresh", refreshToken);
  const session = claims && (await ctx.db.transaction((tx) => rotate(tx, claims, ctx.now())));
  if (!session) throw unauthorized("You were signed out. Sign in again.");
  return issueTokens(ctx, session);
}

export async function logOut(ctx: Context, refreshToken: string): Promise<void> {
  const claims = await ctx.tokens.verify("refresh", refreshToken);
  if (!claims) return;
  await ctx.db.transaction(async (tx) => {
    const session = await lockSession(tx, claims.sessionId);
    if (session) await endSessions(tx, session.userId, { only: session.id });
  });
}
