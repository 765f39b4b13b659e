import type { Route } from "../../http/route";

export const gymRoutes: Route[] = [];
