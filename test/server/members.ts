import { randomUUID } from "node:crypto";

import {
  API,
  type Lift,
  type LiftChanges,
  type NewLift,
  type User,
  type UserChanges,
} from "@sidejudge/core";

import { type Client, createClient } from "./client";
import { EMPTY_TRACK, verdictWith } from "./scripted-judge";
import { newProfile } from "./sign-up";
import { openSocket, type TestSocket } from "./socket";
import { newLift } from "./takes";
import type { Context } from "../../server/src/context";
import { insertUser } from "../../server/src/features/account/repository";
import { issueTokens, openSession } from "../../server/src/features/auth/sessions";
import { moveStatus } from "../../server/src/features/lifts/repository";
import { recordVerdict } from "../../server/src/features/standing/outcomes";
import { liftKeys } from "../../server/src/services/storage/keys";

/** Someone signed in, whose calls stay signed in however far the clock is moved. */
export type Member = Client & {
  id: string;
  user: User;
  accessToken: string;
  refreshToken: string;
  openSocket(): Promise<TestSocket>;
};

export type LiftRecipe = Partial<NewLift> &
  Pick<LiftChanges, "visibility" | "caption"> & { score?: number };

/** An account without a password, onboarded where a profile is given. */
export async function addMember(
  { ctx, url }: { ctx: Context; url: string },
  { profile, isModerator }: { profile?: UserChanges; isModerator?: boolean },
): Promise<Member> {
  const id = randomUUID();
  const session = await ctx.db.transaction(async (tx) => {
    await insertUser(tx, { id, email: `${id}@example.com`, isModerator });
    return openSession(ctx, tx, { userId: id, byMagicLink: false });
  });
  const freshToken = () => ctx.tokens.sign("access", { sessionId: session.id, generation: 0 });
  const client = createClient(url, freshToken);
  if (profile) await client.call(API.updateMe, { body: newProfile(profile) });
  return {
    ...client,
    ...(await issueTokens(ctx, session)),
    id,
    openSocket: async () => openSocket(url, await freshToken()),
  };
}

/** Logs a lift and gives it a verdict, with no upload or analysis. Its files hold their own keys. */
export async function addScoredLift(
  ctx: Context,
  owner: Member,
  { score, visibility = "public", caption, ...changes }: LiftRecipe,
): Promise<Lift> {
  const { sex, bodyweightKg, country, town, gymId } = owner.user;
  const captured = { sex, bodyweightKg, country, town, gymId } as Partial<NewLift>;
  const body = newLift({ ...captured, recordedAt: ctx.now().toISOString(), ...changes });
  const { id, reps } = await owner.call(API.createLift, { body });

  const { videoKey, thumbKey, trackKey } = liftKeys(id);
  for (const key of [videoKey, thumbKey]) await ctx.storage.put(key, Buffer.from(key));
  await ctx.storage.put(trackKey, Buffer.from(JSON.stringify(EMPTY_TRACK)));
  await ctx.db.transaction(async (tx) => {
    await moveStatus(tx, id, "uploading");
    await moveStatus(tx, id, "analysing");
    const verdict = verdictWith({ score, reps });
    await recordVerdict(ctx, tx, id, {
      verdict,
      durationS: 12,
      videoFingerprint: id,
      videoKey,
      thumbKey,
    });
  });
  return owner.call(API.updateLift, { params: { id }, body: { visibility, caption } });
}
