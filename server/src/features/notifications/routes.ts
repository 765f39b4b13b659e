import { API } from "@sidejudge/core";

import { countUnread, listNotifications, markRead } from "./service";
import { type Route, route } from "../../http/route";

export const notificationRoutes: Route[] = [
  route(API.listNotifications, (ctx, { viewer, query }) =>
    listNotifications(ctx, viewer.id, query.cursor),
  ),
  route(API.countUnread, (ctx, { viewer }) => countUnread(ctx, viewer.id)),
  route(API.markRead, (ctx, { viewer, body }) => markRead(ctx, viewer.id, body.ids)),
];
