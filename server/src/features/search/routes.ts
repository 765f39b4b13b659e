import type { Route } from "../../http/route";

export const searchRoutes: Route[] = [];
