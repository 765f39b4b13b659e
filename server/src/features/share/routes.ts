import { API } from "@sidejudge/core";

import { readShareRender, startShareRender } from "./service";
import { type Route, route } from "../../http/route";

export const shareRoutes: Route[] = [
  route(API.startShareRender, (ctx, { viewer, params, file }) =>
    startShareRender(ctx, viewer, params.id, file),
  ),
  route(API.getShareRender, (ctx, { viewer, params }) => readShareRender(ctx, viewer, params.id)),
];
