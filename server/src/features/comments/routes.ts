import { API } from "@sidejudge/core";

import { addComment, deleteComment, listComments } from "./service";
import { type Route, route } from "../../http/route";

export const commentRoutes: Route[] = [
  route(API.listComments, (ctx, { viewer, params, query }) =>
    listComments(ctx, viewer, params.id, query.cursor),
  ),
  route(API.addComment, (ctx, { viewer, params, body }) =>
    addComment(ctx, viewer, params.id, body),
  ),
  route(API.deleteComment, (ctx, { viewer, params }) => deleteComment(ctx, viewer, params.id)),
];
