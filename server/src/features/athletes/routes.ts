import type { Route } from "../../http/route";

export const athleteRoutes: Route[] = [];
