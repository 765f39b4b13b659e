import { randomUUID } from "node:crypto";

import { z } from "zod";

import { findUser, updateUser } from "./repository";
import { lockOwnUser } from "./user";
import type { Context } from "../../context";
import { invalid } from "../../http/errors";
import { cleanPicture, READABLE_PICTURES } from "../../services/images";
import { enqueueJob, jobKind } from "../../services/jobs/queue";
import { ownerFolder } from "../../services/storage/keys";

const SIDE = 384;

type AvatarFile = { userId: string; key: string };

export const SWEEP_AVATAR = jobKind<AvatarFile>({
  name: "sweep_avatar",
  lane: "chores",
  payload: z.object({ userId: z.uuid(), key: z.string() }),
});

export async function sweepAvatar(ctx: Context, { userId, key }: AvatarFile): Promise<void> {
  const user = await findUser(ctx.db, { id: userId });
  if (user?.avatarKey !== key) await ctx.storage.remove(key);
}

export function switchAvatar(
  ctx: Context,
  userId: string,
  avatarKey: string | null,
): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const { avatarKey: oldKey } = await lockOwnUser(tx, userId);
    await updateUser(tx, userId, { avatarKey });
    if (oldKey) await enqueueJob(tx, SWEEP_AVATAR, { userId, key: oldKey });
  });
}

export async function setAvatar(ctx: Context, userId: string, image: Buffer | null): Promise<void> {
  await ctx.limiter.consume("avatar", userId);
  const picture = image && (await cleanPicture(image, { width: SIDE, height: SIDE }));
  if (!picture) throw invalid({ image: `Choose ${READABLE_PICTURES}.` });

  const key = `${ownerFolder("users", userId)}/${randomUUID()}.jpg`;
  // In case this process ends between storing the file and pointing to it.
  await enqueueJob(ctx.db, SWEEP_AVATAR, { userId, key }, { delayS: 3600 });
  await ctx.storage.put(key, picture);
  await switchAvatar(ctx, userId, key);
}
