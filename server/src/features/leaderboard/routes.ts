import { API } from "@sidejudge/core";

import { readLeaderboard } from "./service";
import { type Route, route } from "../../http/route";

export const leaderboardRoutes: Route[] = [
  route(API.getLeaderboard, (ctx, { viewer, query }) => readLeaderboard(ctx, viewer, query)),
];
