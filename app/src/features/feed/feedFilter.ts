import { API } from "@sidejudge/core";
import type { z } from "zod";

export const feedFilterSchema = API.getFeed.query.omit({ cursor: true });
export type FeedFilter = z.infer<typeof feedFilterSchema>;

export const ANYWHERE = { country: null, town: null };
