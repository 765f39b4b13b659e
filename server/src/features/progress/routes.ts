import { API } from "@sidejudge/core";

import { type Route, route } from "../../http/route";
import { listRecords, readProgress } from "./service";

export const progressRoutes: Route[] = [
  route(API.listRecords, (ctx, { viewer }) => listRecords(ctx, viewer)),
  route(API.getProgress, (ctx, { viewer, query }) => readProgress(ctx, viewer, query.discipline)),
];
