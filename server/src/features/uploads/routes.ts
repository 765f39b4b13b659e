import type { Route } from "../../http/route";

export const uploadRoutes: Route[] = [];
