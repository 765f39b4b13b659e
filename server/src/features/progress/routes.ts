import type { Route } from "../../http/route";

export const progressRoutes: Route[] = [];
