import type { Route } from "../../http/route";

export const analysisRoutes: Route[] = [];
