import { API } from "@sidejudge/core";
import { sql } from "drizzle-orm";

import { describeApi } from "./openapi";
import { unavailable } from "../../http/errors";
import { type Route, route } from "../../http/route";

let description: string | undefined;

export const systemRoutes: Route[] = [
  route(API.getHealth, async ({ db, log }) => {
    await db.execute(sql`select 1`).catch((err: unknown) => {
      log.error({ err }, "The health check failed");
      throw unavailable("The database does not answer.");
    });
    return { status: "ok" as const };
  }),
  route(API.getOpenApi, () => ({ body: (description ??= JSON.stringify(describeApi())) })),
];
