import { API } from "@sidejudge/core";

import { type Route, route } from "../../http/route";
import { react, unreact } from "./service";

export const reactionRoutes: Route[] = [
  route(API.react, (ctx, { viewer, params }) => react(ctx, viewer, params.id, params.kind)),
  route(API.unreact, (ctx, { viewer, params }) => unreact(ctx, viewer, params.id, params.kind)),
];
