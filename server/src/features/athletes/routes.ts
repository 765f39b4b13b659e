import { API } from "@sidejudge/core";

import { listAthleteLifts, readAthlete } from "./service";
import { block, follow, listTies, unblock, unfollow } from "./ties";
import { type Route, route } from "../../http/route";

export const athleteRoutes: Route[] = [
  route(API.getAthlete, (ctx, { viewer, params }) => readAthlete(ctx, viewer, params.id)),
  route(API.listAthleteLifts, (ctx, { viewer, params, query }) =>
    listAthleteLifts(ctx, viewer, params.id, query.cursor),
  ),
  route(API.listFollowers, (ctx, { viewer, params, query }) =>
    listTies(ctx, viewer, { tie: "followers", athleteId: params.id, ...query }),
  ),
  route(API.listFollowing, (ctx, { viewer, params, query }) =>
    listTies(ctx, viewer, { tie: "following", athleteId: params.id, ...query }),
  ),
  route(API.listBlocked, (ctx, { viewer, query }) =>
    listTies(ctx, viewer, { tie: "blocked", athleteId: viewer.id, ...query }),
  ),
  route(API.follow, (ctx, { viewer, params }) => follow(ctx, viewer, params.id)),
  route(API.unfollow, (ctx, { viewer, params }) => unfollow(ctx, viewer, params.id)),
  route(API.block, (ctx, { viewer, params }) => block(ctx, viewer, params.id)),
  route(API.unblock, (ctx, { viewer, params }) => unblock(ctx, viewer, params.id)),
];
