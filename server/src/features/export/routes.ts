import { API } from "@sidejudge/core";

import { exportAccount, exportLifts } from "./service";
import { type Route, route } from "../../http/route";

export const exportRoutes: Route[] = [
  route(API.exportAccount, (ctx, { viewer }) => exportAccount(ctx, viewer)),
  route(API.exportLifts, (ctx, { viewer }) => exportLifts(ctx, viewer)),
];
