import { API } from "@sidejudge/core";

import { readFeed } from "./service";
import { type Route, route } from "../../http/route";

export const feedRoutes: Route[] = [
  route(API.getFeed, (ctx, { viewer, query }) => readFeed(ctx, viewer, query)),
];
