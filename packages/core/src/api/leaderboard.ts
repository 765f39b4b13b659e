import { z } from "zod";

import { BOARDS, DISCIPLINES, SEXES } from "../vocabulary";
import { WEIGHT_CLASSES } from "../weight-class";
import { athleteSummarySchema } from "./athlete-summary";
import { type Endpoint, pageOf, pageQuery } from "./endpoint";
import { placeQuery } from "./feed";
import { blankable, choice, idField } from "./fields";

export const boardRowSchema = z.object({
  rank: z.int(),
  athlete: athleteSummarySchema,
  /** The lift's weight, or the sum of a total's three. */
  weightKg: z.number(),
  bodyweightKg: z.number(),
  sex: z.enum(SEXES),
  weightClass: z.enum(WEIGHT_CLASSES),
  dots: z.number(),
  verified: z.boolean(),
  /** One lift, or a total's squat, bench and deadlift. */
  lifts: z.array(
    z.object({ id: idField, discipline: z.enum(DISCIPLINES), weightKg: z.number(), reps: z.int() }),
  ),
});
export type BoardRow = z.infer<typeof boardRowSchema>;

// In a URL typed by hand, the plus of `class=120+` arrives as a space.
const classField = z
  .string()
  .overwrite((name) => name.replace(/^(120|84) $/, "$1+"))
  .pipe(choice("Weight class", WEIGHT_CLASSES))
  .meta({ enum: [...WEIGHT_CLASSES] });

export const boardFilterSchema = placeQuery.extend({
  discipline: choice("Discipline", BOARDS).default("squat"),
  sex: blankable(choice("Sex category", SEXES)).optional(),
  class: blankable(classField).optional(),
  gym: blankable(idField).optional(),
  verifiedOnly: z
    .union(
      [z.boolean(), z.string().trim().pipe(z.stringbool())],
      "verifiedOnly must be true or false.",
    )
    .default(true),
});
export type BoardFilter = z.infer<typeof boardFilterSchema>;

export const leaderboardEndpoints = {
  getLeaderboard: {
    method: "get",
    path: "/leaderboard",
    summary: "Rank athletes by their best DOTS under a filter; `own` is the viewer's row",
    access: "athlete",
    query: pageQuery.extend(boardFilterSchema.shape),
    response: pageOf(boardRowSchema).extend({ own: boardRowSchema.nullable() }),
  },
} as const satisfies Record<string, Endpoint>;
