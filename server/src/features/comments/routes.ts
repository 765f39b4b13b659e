import type { Route } from "../../http/route";

export const commentRoutes: Route[] = [];
