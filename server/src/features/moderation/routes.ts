import { API } from "@sidejudge/core";

import { listCases } from "./queue";
import { moderate, report } from "./service";
import { type Route, route } from "../../http/route";

export const moderationRoutes: Route[] = [
  route(API.report, (ctx, { viewer, body }) => report(ctx, viewer, body)),
  route(API.listModerationCases, (ctx, { viewer, query }) => listCases(ctx, viewer, query)),
  route(API.moderate, (ctx, { viewer, body }) => moderate(ctx, viewer, body)),
];
