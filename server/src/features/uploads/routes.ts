import { API } from "@sidejudge/core";

import { checkedChunk } from "./chunks";
import { receiveChunk } from "./service";
import { type Route, route } from "../../http/route";

export const uploadRoutes: Route[] = [
  route(
    API.uploadChunk,
    (ctx, { viewer, params, fields, file }) =>
      receiveChunk(ctx, { viewer, liftId: params.id, sizes: fields }, checkedChunk(fields, file)),
    { status: (reply) => ("missing" in reply ? 202 : 200) },
  ),
];
