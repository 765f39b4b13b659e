import { z } from "zod";

import { athleteSummarySchema } from "./athlete-summary";
import { type Endpoint, idParams, pageOf, pageQuery } from "./endpoint";
import { searchField } from "./fields";
import { gymSchema } from "./gyms";
import { liftSummarySchema } from "./lifts";

export const athleteSchema = athleteSummarySchema.extend({
  gym: gymSchema.nullable(),
  followerCount: z.int(),
  followingCount: z.int(),
  /** Whether the viewer follows this athlete. */
  followed: z.boolean(),
  /** Counts only what the viewer may see, as `bests` does. */
  liftCount: z.int(),
  /** The heaviest lift in each discipline. */
  bests: z.array(liftSummarySchema),
});
export type Athlete = z.infer<typeof athleteSchema>;

export const searchHitSchema = z.discriminatedUnion("type", [
  athleteSummarySchema.extend({ type: z.literal("athlete") }),
  gymSchema.extend({ type: z.literal("gym") }),
]);
export type SearchHit = z.infer<typeof searchHitSchema>;

const onAthlete = { access: "athlete", params: idParams } as const;
const athleteList = {
  method: "get",
  query: pageQuery,
  response: pageOf(athleteSummarySchema),
} as const;

export const athleteEndpoints = {
  getAthlete: {
    ...onAthlete,
    method: "get",
    path: "/users/:id",
    summary: "Read an athlete's profile",
    response: athleteSchema,
  },
  listAthleteLifts: {
    ...onAthlete,
    method: "get",
    path: "/users/:id/lifts",
    summary: "List an athlete's lifts, newest first",
    query: pageQuery,
    response: pageOf(liftSummarySchema),
  },
  listFollowers: {
    ...onAthlete,
    ...athleteList,
    path: "/users/:id/followers",
    summary: "List an athlete's followers",
  },
  listFollowing: {
    ...onAthlete,
    ...athleteList,
    path: "/users/:id/following",
    summary: "List whom an athlete follows",
  },
  follow: { ...onAthlete, method: "put", path: "/users/:id/follow", summary: "Follow an athlete" },
  unfollow: {
    ...onAthlete,
    method: "delete",
    path: "/users/:id/follow",
    summary: "Stop following an athlete",
  },
  block: {
    ...onAthlete,
    method: "put",
    path: "/users/:id/block",
    summary: "Block an athlete, so that neither sees or reaches the other",
  },
  unblock: { ...onAthlete, method: "delete", path: "/users/:id/block", summary: "Lift a block" },
  listBlocked: {
    ...athleteList,
    access: "athlete",
    path: "/me/blocks",
    summary: "List the athletes whom the user has blocked",
  },
  search: {
    method: "get",
    path: "/search",
    summary: "Find athletes and gyms by name, closest first",
    access: "athlete",
    query: pageQuery.extend({ q: searchField }),
    response: pageOf(searchHitSchema),
  },
} as const satisfies Record<string, Endpoint>;
