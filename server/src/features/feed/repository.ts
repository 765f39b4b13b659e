import { matchKey, type Page } from "@sidejudge/core";
import { and, desc, eq, type SQL } from "drizzle-orm";

import { lifts } from "../../db/schema/lifts";
import { follows } from "../../db/schema/social";
import type { Database } from "../../db/types";
import { byTime, mapPage, PAGE_FETCH, toPage } from "../../http/cursor";
import type { Viewer } from "../../http/route";
import { athleteVisibleTo } from "../athletes/access";
import { SHOWN_TO_ALL, SHOWN_TO_FOLLOWERS } from "../lifts/access";

export type FeedQuery = { country?: string | null; town?: string | null; cursor?: string };

const POST_COLUMNS = { id: lifts.id, postedAt: lifts.postedAt };

function recordedIn({ country, town }: FeedQuery): SQL | undefined {
  return and(
    country ? eq(lifts.country, country) : undefined,
    town ? eq(lifts.townKey, matchKey(town)) : undefined,
  );
}

function pageOfIds(posts: { id: string; postedAt: Date | null }[]): Page<string> {
  const page = toPage(posts, (post) => [post.postedAt, post.id]);
  return mapPage(page, (post) => post.id);
}

export async function findPublicPosts(
  db: Database,
  viewer: Viewer,
  query: FeedQuery,
): Promise<Page<string>> {
  const { rest, order } = byTime(lifts.postedAt, lifts.id, query.cursor);
  const posts = await db
    .select(POST_COLUMNS)
    .from(lifts)
    .where(and(SHOWN_TO_ALL, athleteVisibleTo(viewer, lifts.userId), recordedIn(query), rest))
    .orderBy(...order)
    .limit(PAGE_FETCH);
  return pageOfIds(posts);
}

/** Merges a page from each followee, so the cost follows their number and not the site's size. */
export async function findFollowedPosts(
  db: Database,
  viewer: Viewer,
  query: FeedQuery,
): Promise<Page<string>> {
  const { rest, order } = byTime(lifts.postedAt, lifts.id, query.cursor);
  const latest = db
    .select(POST_COLUMNS)
    .from(lifts)
    .where(and(eq(lifts.userId, follows.followeeId), SHOWN_TO_FOLLOWERS, recordedIn(query), rest))
    .orderBy(...order)
    .limit(PAGE_FETCH)
    .as("latest");
  const posts = await db
    .select({ id: latest.id, postedAt: latest.postedAt })
    .from(follows)
    .crossJoinLateral(latest)
    .where(and(eq(follows.followerId, viewer.id), athleteVisibleTo(viewer, follows.followeeId)))
    .orderBy(desc(latest.postedAt), desc(latest.id))
    .limit(PAGE_FETCH);
  return pageOfIds(posts);
}
