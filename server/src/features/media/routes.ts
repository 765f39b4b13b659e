import { API } from "@sidejudge/core";

import { readMedia } from "./service";
import { type Route, route } from "../../http/route";

export const mediaRoutes: Route[] = [
  route(API.getMedia, (ctx, { params, query, request }) =>
    readMedia(ctx, { segment: params.key, token: query.token }, request),
  ),
];
