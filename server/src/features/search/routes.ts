import { API } from "@sidejudge/core";

import { type Route, route } from "../../http/route";
import { search } from "./service";

export const searchRoutes: Route[] = [
  route(API.search, (ctx, { viewer, query }) => search(ctx, viewer, query)),
];
