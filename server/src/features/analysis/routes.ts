import { API } from "@sidejudge/core";

import { retryAnalysis } from "./start";
import { type Route, route } from "../../http/route";
import { readLift } from "../lifts/service";

export const analysisRoutes: Route[] = [
  route(API.retryAnalysis, async (ctx, { viewer, params }) => {
    await retryAnalysis(ctx, viewer, params.id);
    return readLift(ctx, viewer, params.id);
  }),
];
