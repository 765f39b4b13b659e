import { createHash, randomBytes } from "node:crypto";

import { LIMITS, type Session } from "@sidejudge/core";

import { findMagicLinkAddress, insertMagicLink, takeMagicLink } from "./repository";
import { endSessions, issueTokens, openSession } from "./sessions";
import type { Context } from "../../context";
import type { UserRow } from "../../db/schema/users";
import type { Transaction } from "../../db/types";
import { forbidden, HttpError, unavailable } from "../../http/errors";
import type { Viewer } from "../../http/route";
import type { Mail } from "../../services/mail";
import { insertUser, lockUser, updateUser } from "../account/repository";

function hashOf(token: string): string {
  return createHash("sha256").update(token).digest("hex");
}

function deadLink(): HttpError {
  return new HttpError(
    401,
    "dead_link",
    "That link was already used, or has expired. Ask for a new one.",
  );
}

function linkMail(to: string, origin: string, token: string): Mail {
  const paragraphs = [
    "Sign in to Sidejudge in your browser:",
    new URL(`/app/magic?token=${token}`, origin),
    "Or in the app on this phone:",
    `sidejudge://magic?token=${token}`,
    `The link works once, for ${LIMITS.magicLinkMinutes} minutes. If you didn't ask for it, ignore this email.`,
  ];
  return { to, subject: "Your Sidejudge sign-in link", text: paragraphs.join("\n\n") };
}

export async function sendMagicLink(
  ctx: Context,
  email: string,
  caller: { network: string; origin: string },
): Promise<void> {
  if (!ctx.mailer) throw forbidden("This server sends no email. Sign in with a password.");
  await ctx.limiter.consume("mailToRecipient", email);
  await ctx.limiter.consume("mailFromAddress", caller.network);

  const token = randomBytes(32).toString("hex");
  const expiresAt = new Date(ctx.now().getTime() + LIMITS.magicLinkMinutes * 60_000);
  await insertMagicLink(ctx.db, { tokenHash: hashOf(token), email, expiresAt });
  try {
    await ctx.mailer.send(linkMail(email, caller.origin, token));
  } catch (err) {
    ctx.log.error({ err }, "Could not send a sign-in link");
    await ctx.limiter.refund("mailToRecipient", email);
    throw unavailable("The email could not be sent. Try again later, or use your password.");
  }
}

async function confirmAddress(
  ctx: Context,
  tx: Transaction,
  user: UserRow,
  device: Viewer | null,
): Promise<void> {
  await updateUser(tx, user.id, { emailConfirmedAt: ctx.now() });
  if (device?.id === user.id) return;
  // Whoever registered the address never proved that it was theirs.
  await updateUser(tx, user.id, { passwordHash: null });
  await endSessions(tx, user.id);
}

/** `device` is whoever is already signed in where the link was opened. */
export async function verifyMagicLink(
  ctx: Context,
  token: string,
  device: Viewer | null,
): Promise<Session> {
  const tokenHash = hashOf(token);
  const email = await findMagicLinkAddress(ctx.db, tokenHash, ctx.now());
  if (!email) throw deadLink();
  const session = await ctx.db.transaction(async (tx) => {
    await insertUser(tx, { email, createdAt: ctx.now() });
    const user = await lockUser(tx, { email });
    if (!user || !(await takeMagicLink(tx, tokenHash))) throw deadLink();
    if (!user.emailConfirmedAt) await confirmAddress(ctx, tx, user, device);
    return openSession(ctx, tx, { userId: user.id, byMagicLink: true });
  });
  return issueTokens(ctx, session);
}
