import type { Route } from "../../http/route";

export const leaderboardRoutes: Route[] = [];
