import type { Route } from "../../http/route";

export const moderationRoutes: Route[] = [];
