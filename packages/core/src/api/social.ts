import { z } from "zod";

import { REACTION_KINDS } from "../vocabulary";
import { athleteSummarySchema } from "./athlete-summary";
import { type Endpoint, idParams, pageOf, pageQuery } from "./endpoint";
import { choice, commentField, idField, instantField } from "./fields";

export const commentSchema = z.object({
  id: idField,
  liftId: idField,
  userId: idField,
  author: athleteSummarySchema,
  body: z.string(),
  hidden: z.boolean(),
  createdAt: instantField,
});
export type LiftComment = z.infer<typeof commentSchema>;

const onReaction = {
  path: "/lifts/:id/reactions/:kind",
  access: "athlete",
  params: idParams.extend({ kind: choice("Reaction", REACTION_KINDS) }),
} as const;

export const socialEndpoints = {
  react: { ...onReaction, method: "put", summary: "React to a lift" },
  unreact: { ...onReaction, method: "delete", summary: "Take a reaction back" },
  listComments: {
    method: "get",
    path: "/lifts/:id/comments",
    summary: "List a lift's comments, newest first",
    access: "athlete",
    params: idParams,
    query: pageQuery,
    response: pageOf(commentSchema),
  },
  addComment: {
    method: "post",
    path: "/lifts/:id/comments",
    summary: "Comment on a lift; with an `id`, a repeat changes nothing",
    access: "athlete",
    params: idParams,
    body: z.object({ id: idField.optional(), body: commentField }),
    response: commentSchema,
  },
  deleteComment: {
    method: "delete",
    path: "/comments/:id",
    summary: "Delete one's own comment",
    access: "athlete",
    params: idParams,
  },
} as const satisfies Record<string, Endpoint>;
