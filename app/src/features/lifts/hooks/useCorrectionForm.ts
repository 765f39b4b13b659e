import type { Lift } from "@sidejudge/core";
import { useQueryClient } from "@tanstack/react-query";

import { useUnit } from "@/features/account/hooks/useUnit";
import { type SavingForm, useSavingForm } from "@/lib/forms";

import { correctionSchema, typedClaim } from "../correction";
import { showChangedLift } from "./useLift";
import { saveLiftChanges } from "../repositories/liftRepository";

export function useCorrectionForm(
  lift: Lift,
  onSaved: () => void,
): SavingForm<ReturnType<typeof correctionSchema>> {
  const client = useQueryClient();
  const unit = useUnit();
  return useSavingForm(correctionSchema(lift, unit), typedClaim(lift, unit), async (changes) => {
    showChangedLift(client, await saveLiftChanges(lift.id, changes));
    onSaved();
  });
}
