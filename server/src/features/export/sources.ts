import type { Lift, Page } from "@sidejudge/core";

import { findReactionsBy } from "./repository";
import type { Context } from "../../context";
import type { Viewer } from "../../http/route";
import { findLiftIds } from "../athletes/repository";
import { listTies } from "../athletes/ties";
import type { Tie } from "../athletes/ties-repository";
import { presentComments } from "../comments/service";
import { presentLifts } from "../lifts/presenter";
import { presentReports } from "../moderation/presenter";
import { listNotifications } from "../notifications/service";

async function* everyItem<Item>(
  readPage: (cursor?: string) => Promise<Page<Item>>,
): AsyncGenerator<Item> {
  let cursor: string | undefined;
  do {
    const page = await readPage(cursor);
    yield* page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

export function ownLifts(ctx: Context, viewer: Viewer): AsyncIterable<Lift> {
  return everyItem(async (cursor) => {
    const page = await findLiftIds(ctx.db, viewer, viewer.id, cursor);
    return { ...page, items: await presentLifts(ctx, viewer, page.items) };
  });
}

async function* ownReports(ctx: Context, viewer: Viewer): AsyncGenerator<unknown> {
  yield* await presentReports(ctx, viewer, { reporterId: viewer.id });
}

/** Every list that an account owns. Each is read a page at a time, as it is consumed. */
export function ownLists(ctx: Context, viewer: Viewer): Record<string, AsyncIterable<unknown>> {
  const ties = (tie: Tie) =>
    everyItem((cursor) => listTies(ctx, viewer, { tie, athleteId: viewer.id, cursor }));
  return {
    lifts: ownLifts(ctx, viewer),
    comments: everyItem((cursor) => presentComments(ctx, viewer, { authorId: viewer.id, cursor })),
    reactions: everyItem((cursor) => findReactionsBy(ctx.db, viewer.id, cursor)),
    following: ties("following"),
    followers: ties("followers"),
    blocked: ties("blocked"),
    reports: ownReports(ctx, viewer),
    notifications: everyItem((cursor) => listNotifications(ctx, viewer.id, cursor)),
  };
}
