import { randomUUID } from "node:crypto";

import { API, type Endpoint } from "@sidejudge/core";
import fc from "fast-check";
import { expect, it, vi } from "vitest";
import { z } from "zod";

import { newLift } from "../../../test/server";
import type { AnyRequest } from "../../../test/server/client";
import { oddCursor, oddValue } from "../../../test/server/odd-input";
import { newCredentials } from "../../../test/server/sign-up";
import { serverForFile } from "../../../test/server/suite";

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS ?? 15);

const server = await serverForFile();
// A refusal for the rate would keep odd values from the database.
vi.spyOn(server.ctx.limiter, "consume").mockResolvedValue();

const PARTS = ["params", "query", "body", "fields"] as const;
type Part = (typeof PARTS)[number];
type Values = Record<string, unknown>;

function fieldsOf(endpoint: Endpoint, part: Part): string[] {
  const schema = part === "fields" ? endpoint.form?.fields : endpoint[part];
  return schema instanceof z.ZodObject ? Object.keys(schema.shape) : [];
}

/** A sound value for each field that a route needs, so that one odd field gets past the others. */
async function soundValues(endpoint: Endpoint) {
  const [caller, other] = [await server.moderator(), await server.athlete()];
  const own =
    endpoint === API.uploadChunk
      ? await caller.call(API.createLift, { body: newLift() })
      : await server.scoredLift(caller, { visibility: "private" });
  const shared: Values = {
    ...newLift(),
    ...newCredentials(),
    ...{ kind: "clap", q: "lifter", body: "Strong", name: "Barbell Club", town: "Ulm" },
    ...{ key: "key", token: "token", refreshToken: caller.refreshToken, videoBytes: 10 },
    ...{ targetType: "lift", reason: "Spam", action: "dismiss" },
    targetId:
      fieldsOf(endpoint, "body").includes("targetId") && (await server.scoredLift(other)).id,
  };
  const subjectId = endpoint.path.startsWith("/users") ? other.id : own.id;
  const valueOf = (part: Part, name: string) => {
    if (name !== "id") return shared[name];
    return part === "params" ? subjectId : randomUUID();
  };
  return { caller, valueOf };
}

/** Sound requests, with one field or the whole body made odd. */
function oddRequests(
  endpoint: Endpoint,
  valueOf: (part: Part, name: string) => unknown,
): AnyRequest[] {
  function requestWith(oddPart?: Part, odd?: Values): AnyRequest {
    const [params, query, body, fields] = PARTS.map((part) => ({
      ...Object.fromEntries(fieldsOf(endpoint, part).map((name) => [name, valueOf(part, name)])),
      ...(part === oddPart && odd),
    }));
    return { params, query, body: endpoint.body && body, form: { fields } };
  }
  const sample = <T>(values: fc.Arbitrary<T>, salt: string) =>
    fc.sample(values, { seed: SEED + fc.hash(endpoint.path + salt), numRuns: RUNS_PER_FIELD });

  const withOddField = PARTS.flatMap((part) =>
    fieldsOf(endpoint, part).flatMap((name) =>
      sample(name === "cursor" ? oddCursor : oddValue, name).map((value) => {
        const asText = part !== "body" && typeof value === "object";
        return requestWith(part, { [name]: asText ? JSON.stringify(value) : value });
      }),
    ),
  );
  const oddBodies = endpoint.body || endpoint.form ? sample(oddValue, "") : [];
  return [...withOddField, ...oddBodies.map((body) => ({ ...requestWith(), body })), requestWith()];
}

it.each(Object.entries<Endpoint>(API))(
  "%s answers odd input without failing",
  async (_, endpoint) => {
    const { caller, valueOf } = await soundValues(endpoint);
    for (const request of oddRequests(endpoint, valueOf)) {
      const { status, error } = await caller.send(endpoint, request);
      const sent = JSON.stringify(request).slice(0, 600);
      expect(status, sent).toBeLessThan(500);
      if (status >= 400) expect(error?.message, sent).toMatch(/\S/);
    }
  },
);
