import { hash, verify } from "@node-rs/argon2";
import type { Session } from "@sidejudge/core";

import { lockSession } from "./repository";
import { endSessions, issueTokens, openSession } from "./sessions";
import type { Context } from "../../context";
import type { SessionRow } from "../../db/schema/sessions";
import { HttpError, invalid, unauthorized } from "../../http/errors";
import type { SignedInViewer } from "../../http/route";
import { findUser, insertUser, lockUser, updateUser } from "../account/repository";

/** For this long after a magic link, a forgotten password can be replaced. */
const RECOVERY_MS = 30 * 60_000;

type Credentials = { email: string; password: string };

function wrongCredentials(): HttpError {
  return new HttpError(401, "wrong_credentials", "That email and password don't match.");
}

export async function signUp(
  ctx: Context,
  { email, password }: Credentials,
  network: string,
): Promise<Session> {
  await ctx.limiter.consume("signUpFromAddress", network);
  // The library's defaults are argon2id at the cost that OWASP advises.
  const passwordHash = await hash(password);
  const session = await ctx.db.transaction(async (tx) => {
    const user = await insertUser(tx, { email, passwordHash, createdAt: ctx.now() });
    if (!user) throw invalid({ email: "That email already has an account. Sign in instead." });
    return openSession(ctx, tx, { userId: user.id, byMagicLink: false });
  });
  return issueTokens(ctx, session);
}

export async function logIn(
  ctx: Context,
  { email, password }: Credentials,
  network: string,
): Promise<Session> {
  // Narrowest first: one guesser is stopped before using up the account's or the gym's allowance.
  const limits = [
    ["logInToAccountFromAddress", `${email} ${network}`],
    ["logInToAccount", email],
    ["logInFromAddress", network],
  ] as const;
  for (const [rate, subject] of limits) await ctx.limiter.consume(rate, subject);

  const user = await findUser(ctx.db, { email });
  if (!user?.passwordHash || !(await verify(user.passwordHash, password))) throw wrongCredentials();
  for (const [rate, subject] of limits) await ctx.limiter.refund(rate, subject);

  const session = await ctx.db.transaction(async (tx) => {
    // The password may have been changed while it was being checked.
    const current = await lockUser(tx, { id: user.id });
    if (current?.passwordHash !== user.passwordHash) throw wrongCredentials();
    return openSession(ctx, tx, { userId: user.id, byMagicLink: false });
  });
  return issueTokens(ctx, session);
}

function isRecovering({ byMagicLink, createdAt }: SessionRow, now: Date): boolean {
  return byMagicLink && now.getTime() - createdAt.getTime() < RECOVERY_MS;
}

export async function setPassword(
  ctx: Context,
  { id, sessionId }: SignedInViewer,
  { currentPassword, password }: { currentPassword?: string; password: string },
): Promise<void> {
  await ctx.limiter.consume("password", id);
  const oldHash = (await findUser(ctx.db, { id }))?.passwordHash;
  const knowsOld = !oldHash || (await verify(oldHash, currentPassword ?? ""));
  const passwordHash = await hash(password);

  await ctx.db.transaction(async (tx) => {
    await lockUser(tx, { id });
    const session = await lockSession(tx, sessionId);
    if (!session) throw unauthorized();
    if (!knowsOld && !isRecovering(session, ctx.now())) {
      const problem = currentPassword ? "That is not your" : "Enter your";
      throw invalid({ currentPassword: `${problem} current password.` });
    }
    await updateUser(tx, id, { passwordHash });
    await endSessions(tx, id, { except: sessionId });
  });
}
