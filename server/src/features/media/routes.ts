import { API } from "@sidejudge/core";

import { type Route, route } from "../../http/route";
import { readMedia } from "./service";

export const mediaRoutes: Route[] = [
  route(API.getMedia, (ctx, { params, query, request }) =>
    readMedia(ctx, { segment: params.key, token: query.token }, request),
  ),
];
