import type { Route } from "../../http/route";

export const systemRoutes: Route[] = [];
