import { z } from "zod";

import { REPORT_STATUSES, REPORT_TARGETS } from "../vocabulary";
import { athleteSummarySchema } from "./athlete-summary";
import { type Endpoint, pageOf, pageQuery } from "./endpoint";
import { choice, idField, instantField, reportReasonField } from "./fields";
import { liftSummarySchema } from "./lifts";
import { commentSchema } from "./social";

export const MODERATION_ACTIONS = ["hide", "restore", "revoke", "dismiss"] as const;
export type ModerationAction = (typeof MODERATION_ACTIONS)[number];

export const MODERATION_LISTS = ["open", "hidden"] as const;
export type ModerationList = (typeof MODERATION_LISTS)[number];

const targetSchema = z.object({
  targetType: choice("Target type", REPORT_TARGETS),
  targetId: idField,
});

export const reportSchema = z.object({
  id: idField,
  targetType: z.enum(REPORT_TARGETS),
  targetId: idField,
  /** Null where the server itself raised the report. */
  reporter: athleteSummarySchema.nullable(),
  reason: z.string(),
  status: z.enum(REPORT_STATUSES),
  createdAt: instantField,
});
export type Report = z.infer<typeof reportSchema>;

/** One lift or comment, with the reports on it. */
export const moderationCaseSchema = reportSchema.pick({ targetType: true, targetId: true }).extend({
  lift: liftSummarySchema.nullable(),
  comment: commentSchema.nullable(),
  reports: z.array(reportSchema),
});
export type ModerationCase = z.infer<typeof moderationCaseSchema>;

export const moderationEndpoints = {
  report: {
    method: "post",
    path: "/reports",
    summary: "Report a lift or a comment, once per person",
    access: "athlete",
    body: targetSchema.extend({ reason: reportReasonField }),
    response: reportSchema,
  },
  listModerationCases: {
    method: "get",
    path: "/moderation/queue",
    summary: "List what has open reports, or what is hidden",
    access: "moderator",
    query: pageQuery.extend({ list: choice("List", MODERATION_LISTS).default("open") }),
    response: pageOf(moderationCaseSchema),
  },
  moderate: {
    method: "post",
    path: "/moderation/actions",
    summary: "Hide or restore an item, revoke its badge, or dismiss its reports",
    access: "moderator",
    body: targetSchema.extend({ action: choice("Action", MODERATION_ACTIONS) }),
  },
} as const satisfies Record<string, Endpoint>;
