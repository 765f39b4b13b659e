import type { Route } from "../../http/route";

export const liftRoutes: Route[] = [];
