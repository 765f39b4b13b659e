import { API } from "@sidejudge/core";

import { type Route, route } from "../../http/route";
import { exportAccount, exportLifts } from "./service";

export const exportRoutes: Route[] = [
  route(API.exportAccount, (ctx, { viewer }) => exportAccount(ctx, viewer)),
  route(API.exportLifts, (ctx, { viewer }) => exportLifts(ctx, viewer)),
];
