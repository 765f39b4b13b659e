import { API } from "@sidejudge/core";

import { listRecords, readProgress } from "./service";
import { type Route, route } from "../../http/route";

export const progressRoutes: Route[] = [
  route(API.listRecords, (ctx, { viewer }) => listRecords(ctx, viewer)),
  route(API.getProgress, (ctx, { viewer, query }) => readProgress(ctx, viewer, query.discipline)),
];
