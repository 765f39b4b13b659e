import { API } from "@sidejudge/core";

import { type Route, route } from "../../http/route";
import { readLeaderboard } from "./service";

export const leaderboardRoutes: Route[] = [
  route(API.getLeaderboard, (ctx, { viewer, query }) => readLeaderboard(ctx, viewer, query)),
];
