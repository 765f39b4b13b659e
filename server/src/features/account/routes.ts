import type { Route } from "../../http/route";

export const accountRoutes: Route[] = [];
