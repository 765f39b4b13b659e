import type { Route } from "../../http/route";

export const feedRoutes: Route[] = [];
