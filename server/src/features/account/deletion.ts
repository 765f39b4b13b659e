import { z } from "zod";

import { eraseUser, listLiftIds, updateUser } from "./repository";
import { lockOwnUser } from "./user";
import type { Context } from "../../context";
import { enqueueJob, jobKind } from "../../services/jobs/queue";
import { ownerFolder } from "../../services/storage/keys";
import { deleteMagicLinksTo } from "../auth/repository";
import { endSessions } from "../auth/sessions";
import { changeStanding } from "../standing/service";
import { listUploadIdsOf } from "../uploads/repository";

/** By then, whatever was under way for the account has written its last file. */
const PURGE_AFTER_S = 3600;

export const PURGE_ACCOUNT = jobKind({
  name: "purge_account",
  lane: "chores",
  payload: z.object({ userId: z.uuid() }),
});

export function deleteAccount(ctx: Context, userId: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const { email } = await lockOwnUser(tx, userId);
    await changeStanding(tx, userId, () => updateUser(tx, userId, { deletedAt: ctx.now() }));
    await endSessions(tx, userId);
    await deleteMagicLinksTo(tx, email);
    await enqueueJob(tx, PURGE_ACCOUNT, { userId }, { delayS: PURGE_AFTER_S });
  });
}

/** Files go before rows, so that a purge that breaks off still knows what is left. */
export async function purgeAccount(
  { db, storage }: Context,
  { userId }: { userId: string },
): Promise<void> {
  const folders = [
    ownerFolder("users", userId),
    ...(await listLiftIds(db, userId)).map((id) => ownerFolder("lifts", id)),
    ...(await listUploadIdsOf(db, userId)).map((id) => ownerFolder("uploads", id)),
  ];
  for (const folder of folders) await storage.removeFolder(folder);
  await db.transaction((tx) => eraseUser(tx, userId));
}
