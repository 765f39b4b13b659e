import { createHash, randomUUID } from "node:crypto";

import { SHARE_CARD, type ShareRender } from "@sidejudge/core";

import { RENDER_SHARE, renderKeys } from "./render";
import { findRender, replaceRender } from "./repository";
import type { Context } from "../../context";
import type { ShareRenderRow } from "../../db/schema/share";
import type { Transaction } from "../../db/types";
import { conflict, invalid, notFound } from "../../http/errors";
import type { Viewer } from "../../http/route";
import { cleanPicture, READABLE_PICTURES } from "../../services/images";
import { enqueueJob } from "../../services/jobs/queue";
import { requireOwnLift } from "../lifts/access";
import { lockLift } from "../lifts/repository";
import { PURGE_FILE } from "../media/purge";

const CARD_SIZE = { width: SHARE_CARD.width, height: SHARE_CARD.height, fit: "fill" } as const;

function present(ctx: Context, viewer: Viewer, render: ShareRenderRow): ShareRender {
  const key = render.status === "ready" ? renderKeys(render).videoKey : null;
  return { ...render, videoUrl: ctx.media.url(key, viewer.id) };
}

async function queueRender(tx: Transaction, render: ShareRenderRow): Promise<void> {
  const { liftId, id } = render;
  if (!(await lockLift(tx, liftId))) throw notFound("lift");
  const replaced = await findRender(tx, liftId);
  if (replaced) await enqueueJob(tx, PURGE_FILE, { key: renderKeys(replaced).videoKey });
  await replaceRender(tx, render);
  await enqueueJob(tx, RENDER_SHARE, { liftId, id });
}

/** The same card again gives the video that is already made, or on its way. */
export async function startShareRender(
  ctx: Context,
  viewer: Viewer,
  liftId: string,
  picture: Buffer | null,
): Promise<ShareRender> {
  const lift = await requireOwnLift(ctx.db, viewer, liftId);
  if (!lift.isPR) throw conflict("Only a PR can be shared.");
  const card = picture && (await cleanPicture(picture, CARD_SIZE));
  if (!card) throw invalid({ card: `The card must be ${READABLE_PICTURES}.` });

  const cardSha256 = createHash("sha256").update(card).digest("hex");
  const latest = await findRender(ctx.db, liftId);
  if (latest?.cardSha256 === cardSha256 && latest.status !== "failed") {
    return present(ctx, viewer, latest);
  }

  await ctx.limiter.consume("shareRender", viewer.id);
  const render = {
    liftId,
    id: randomUUID(),
    cardSha256,
    status: "rendering",
    progress: 0,
  } as const;
  await ctx.storage.put(renderKeys(render).cardKey, card);
  await ctx.db.transaction((tx) => queueRender(tx, render));
  return present(ctx, viewer, render);
}

export async function readShareRender(
  ctx: Context,
  viewer: Viewer,
  liftId: string,
): Promise<ShareRender> {
  await requireOwnLift(ctx.db, viewer, liftId);
  const render = await findRender(ctx.db, liftId);
  if (!render) throw notFound("share video");
  return present(ctx, viewer, render);
}
