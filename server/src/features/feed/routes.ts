import { API } from "@sidejudge/core";

import { type Route, route } from "../../http/route";
import { readFeed } from "./service";

export const feedRoutes: Route[] = [
  route(API.getFeed, (ctx, { viewer, query }) => readFeed(ctx, viewer, query)),
];
