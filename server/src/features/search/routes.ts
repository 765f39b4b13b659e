import { API } from "@sidejudge/core";

import { search } from "./service";
import { type Route, route } from "../../http/route";

export const searchRoutes: Route[] = [
  route(API.search, (ctx, { viewer, query }) => search(ctx, viewer, query)),
];
