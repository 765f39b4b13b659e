import type { Route } from "../../http/route";

export const shareRoutes: Route[] = [];
