import { z } from "zod";

import { type Endpoint, pageOf, pageQuery } from "./endpoint";
import { blankable, choice, countryField, townField } from "./fields";
import { liftSummarySchema } from "./lifts";

export const FEED_SCOPES = ["followed", "discover"] as const;
export type FeedScope = (typeof FEED_SCOPES)[number];

/** Matches the place that a lift was recorded in. */
export const placeQuery = z.object({
  country: blankable(countryField).optional(),
  town: blankable(townField).optional(),
});

export const feedEndpoints = {
  getFeed: {
    method: "get",
    path: "/feed",
    summary: "List posted lifts, newest first",
    access: "athlete",
    query: pageQuery.extend({
      ...placeQuery.shape,
      scope: choice("Scope", FEED_SCOPES).default("followed"),
    }),
    response: pageOf(liftSummarySchema),
  },
} as const satisfies Record<string, Endpoint>;
