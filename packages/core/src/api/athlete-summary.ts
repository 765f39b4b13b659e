import { z } from "zod";

import { idField } from "./fields";

/** An athlete as named on a card, a row or a comment. */
export const athleteSummarySchema = z.object({
  id: idField,
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  country: z.string(),
  town: z.string().nullable(),
});
export type AthleteSummary = z.infer<typeof athleteSummarySchema>;
