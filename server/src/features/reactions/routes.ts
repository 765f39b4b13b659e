import { API } from "@sidejudge/core";

import { react, unreact } from "./service";
import { type Route, route } from "../../http/route";

export const reactionRoutes: Route[] = [
  route(API.react, (ctx, { viewer, params }) => react(ctx, viewer, params.id, params.kind)),
  route(API.unreact, (ctx, { viewer, params }) => unreact(ctx, viewer, params.id, params.kind)),
];
