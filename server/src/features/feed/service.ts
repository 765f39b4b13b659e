import type { FeedScope, LiftSummary, Page } from "@sidejudge/core";

import { type FeedQuery, findFollowedPosts, findPublicPosts } from "./repository";
import type { Context } from "../../context";
import type { Viewer } from "../../http/route";
import { presentLiftPage } from "../lifts/presenter";

const POSTS_IN = { followed: findFollowedPosts, discover: findPublicPosts };

export async function readFeed(
  ctx: Context,
  viewer: Viewer,
  query: FeedQuery & { scope: FeedScope },
): Promise<Page<LiftSummary>> {
  return presentLiftPage(ctx, viewer, await POSTS_IN[query.scope](ctx.db, viewer, query));
}
