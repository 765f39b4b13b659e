import { z } from "zod";

import { useUpdateAccount } from "@/features/account/hooks/useUpdateAccount";
import { type SavingForm, useSavingForm } from "@/lib/forms";

import type { Measure } from "../measures";

export function useMeasureForm(
  { field, shown, typed }: Measure,
  onSaved: () => void,
): SavingForm<z.ZodObject<{ amount: Measure["typed"] }>> {
  const update = useUpdateAccount({ silent: true });
  const before = String(shown ?? "");
  return useSavingForm(z.object({ amount: typed }), { amount: before }, async ({ amount }) => {
    // What is shown is rounded, so saving it unchanged could move the lifter's weight class.
    if (amount !== typed.safeParse(before).data) await update.mutateAsync({ [field]: amount });
    onSaved();
  });
}
