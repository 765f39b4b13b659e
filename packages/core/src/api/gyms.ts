import { z } from "zod";

import { type Endpoint, idParams, pageOf, pageQuery } from "./endpoint";
import { blankable, countryField, gymNameField, idField, searchField, townField } from "./fields";

export const gymSchema = z.object({
  id: idField,
  name: z.string(),
  town: z.string(),
  country: z.string(),
});
export type Gym = z.infer<typeof gymSchema>;

export const newGymSchema = z.object({
  name: gymNameField,
  town: townField,
  country: countryField,
});

export const gymEndpoints = {
  listGyms: {
    method: "get",
    path: "/gyms",
    summary: "Find gyms by name or country",
    access: "account",
    query: pageQuery.extend({
      q: blankable(searchField).optional(),
      country: blankable(countryField).optional(),
    }),
    response: pageOf(gymSchema),
  },
  getGym: {
    method: "get",
    path: "/gyms/:id",
    summary: "Read a gym",
    access: "account",
    params: idParams,
    response: gymSchema,
  },
  createGym: {
    method: "post",
    path: "/gyms",
    summary: "Add a gym, or get the one that already has this name and place",
    access: "account",
    body: newGymSchema,
    response: gymSchema,
  },
} as const satisfies Record<string, Endpoint>;
