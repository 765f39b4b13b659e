import { API } from "@sidejudge/core";

import { type Route, route } from "../../http/route";
import { readLift } from "../lifts/service";
import { retryAnalysis } from "./start";

export const analysisRoutes: Route[] = [
  route(API.retryAnalysis, async (ctx, { viewer, params }) => {
    await retryAnalysis(ctx, viewer, params.id);
    return readLift(ctx, viewer, params.id);
  }),
];
