import type { Route } from "../../http/route";

export const reactionRoutes: Route[] = [];
