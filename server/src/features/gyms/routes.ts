import { API } from "@sidejudge/core";

import { createGym, listGyms, readGym } from "./service";
import { type Route, route } from "../../http/route";

export const gymRoutes: Route[] = [
  route(API.listGyms, (ctx, { query }) => listGyms(ctx, query)),
  route(API.getGym, (ctx, { params }) => readGym(ctx, params.id)),
  route(API.createGym, (ctx, { viewer, body }) => createGym(ctx, viewer.id, body)),
];
