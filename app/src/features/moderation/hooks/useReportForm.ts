import { reportReasonField } from "@sidejudge/core";
import { z } from "zod";

import { type SavingForm, useSavingForm } from "@/lib/forms";

import { sendReport } from "../repositories/moderationRepository";
import type { Target } from "../rulings";

const reportFormSchema = z.object({ reason: reportReasonField });

export function useReportForm(
  target: Target,
  onSent: () => void,
): SavingForm<typeof reportFormSchema> {
  return useSavingForm(reportFormSchema, { reason: "" }, ({ reason }) =>
    sendReport(target, reason).then(onSent),
  );
}
