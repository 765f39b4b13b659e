import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from "@asteasolutions/zod-to-openapi";
import { type Access, API, type Endpoint, errorSchema } from "@sidejudge/core";
import { z } from "zod";

import { VERSION } from "../../version";

const CALLERS: Record<Access, { who: string; bearer: boolean }> = {
  public: { who: "Open to anyone.", bearer: false },
  signedUrl: { who: "For the holder of a signed URL.", bearer: false },
  account: { who: "For anyone signed in.", bearer: true },
  athlete: { who: "For those who have finished onboarding.", bearer: true },
  moderator: { who: "For moderators.", bearer: true },
};

const REFUSAL = {
  description: "A refusal, with a message fit to show",
  content: { "application/json": { schema: errorSchema.meta({ id: "Error" }) } },
};

function requestBody({ body, form }: Endpoint): NonNullable<RouteConfig["request"]>["body"] {
  if (body) return { required: true, content: { "application/json": { schema: body } } };
  if (!form) return undefined;
  const bytes = z.string().meta({ format: "binary", maxLength: form.maxBytes });
  const file = z.object({ [form.file]: bytes.optional() });
  return { required: true, content: { "multipart/form-data": { schema: form.fields.and(file) } } };
}

function successes({ response, produces }: Endpoint): RouteConfig["responses"] {
  if (produces)
    return { "2XX": { description: "The file", content: { [produces]: { schema: {} } } } };
  if (!response) return { 204: { description: "Done" } };
  return { "2XX": { description: "Done", content: { "application/json": { schema: response } } } };
}

export function describeApi(): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent("securitySchemes", "accessToken", { type: "http", scheme: "bearer" });
  for (const [operationId, endpoint] of Object.entries<Endpoint>(API)) {
    const { method, path, summary, access, params, query } = endpoint;
    registry.registerPath({
      operationId,
      method,
      path: path.replace(/:(\w+)/g, "{$1}"),
      summary,
      description: CALLERS[access].who,
      security: CALLERS[access].bearer ? [{ accessToken: [] }] : [],
      request: { params, query, body: requestBody(endpoint) },
      responses: { ...successes(endpoint), default: REFUSAL },
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: "3.1.0",
    info: { title: "Sidejudge", version: VERSION },
  });
}
