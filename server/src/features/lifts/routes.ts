import { API } from "@sidejudge/core";

import { deleteLift, logLift, readLift, readTrack, updateLift } from "./service";
import { type Route, route } from "../../http/route";

export const liftRoutes: Route[] = [
  route(API.createLift, (ctx, { viewer, body }) => logLift(ctx, viewer, body)),
  route(API.getLift, (ctx, { viewer, params }) => readLift(ctx, viewer, params.id)),
  route(API.updateLift, (ctx, { viewer, params, body }) =>
    updateLift(ctx, viewer, params.id, body),
  ),
  route(API.deleteLift, (ctx, { viewer, params }) => deleteLift(ctx, viewer, params.id)),
  route(API.getLiftTrack, (ctx, { viewer, params }) => readTrack(ctx, viewer, params.id)),
];
