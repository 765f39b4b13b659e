import { z } from "zod";

import { NOTIFICATION_TYPES, REACTION_KINDS } from "../vocabulary";
import { athleteSummarySchema } from "./athlete-summary";
import { type Endpoint, pageOf, pageQuery } from "./endpoint";
import { idField, instantField } from "./fields";
import { liftSummarySchema } from "./lifts";

export const notificationSchema = z.object({
  id: idField,
  type: z.enum(NOTIFICATION_TYPES),
  /** The follower for `follow`, otherwise the lift. */
  refId: idField,
  read: z.boolean(),
  createdAt: instantField,
  actor: athleteSummarySchema.nullable(),
  lift: liftSummarySchema
    .pick({
      discipline: true,
      weightKg: true,
      status: true,
      formScore: true,
      verified: true,
      verifiedRevoked: true,
    })
    .nullable(),
  reaction: z.enum(REACTION_KINDS).nullable(),
  commentBody: z.string().nullable(),
});
export type Notice = z.infer<typeof notificationSchema>;

const unreadSchema = z.object({ unread: z.int() });

export const notificationEndpoints = {
  listNotifications: {
    method: "get",
    path: "/notifications",
    summary: "List notifications, newest first",
    access: "athlete",
    query: pageQuery,
    response: pageOf(notificationSchema),
  },
  countUnread: {
    method: "get",
    path: "/notifications/unread",
    summary: "Count unread notifications of the types that alert, up to 100",
    access: "athlete",
    response: unreadSchema,
  },
  markRead: {
    method: "post",
    path: "/notifications/read",
    summary: "Mark the given notifications as read, or all of them",
    access: "athlete",
    body: z.object({ ids: z.array(idField).max(200).optional() }),
    response: unreadSchema,
  },
} as const satisfies Record<string, Endpoint>;
