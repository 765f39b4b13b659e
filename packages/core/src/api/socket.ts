import { z } from "zod";

import { idField } from "./fields";
import { liftSummarySchema } from "./lifts";
import { notificationSchema } from "./notifications";
import { feedbackSchema } from "./verdict";

const { status, formScore, verified, verifiedRevoked } = liftSummarySchema.shape;

/** What `/ws?token=` sends, one JSON message each. */
export const socketEventSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("analysis.progress"),
    liftId: idField,
    progress: z.number().min(0).max(1),
  }),
  z.object({
    type: z.literal("analysis.done"),
    liftId: idField,
    status,
    formScore,
    verified,
    feedback: z.array(feedbackSchema),
  }),
  z.object({ type: z.literal("verification.changed"), liftId: idField, verified, verifiedRevoked }),
  z.object({ type: z.literal("notification.new"), notification: notificationSchema }),
]);
export type SocketEvent = z.infer<typeof socketEventSchema>;
