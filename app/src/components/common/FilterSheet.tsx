import type { ReactElement, ReactNode } from "react";
import { type FieldValues, FormProvider, type UseFormReturn } from "react-hook-form";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";

type FilterSheetProps<Draft extends FieldValues, Filter> = {
  form: UseFormReturn<Draft, unknown, Filter>;
  /** What Clear sets the fields to. */
  cleared: Draft;
  onApply: (filter: Filter) => void;
  onClose: () => void;
  children: ReactNode;
};

/** Edits a draft of a list's filter. Nothing changes in the list until Apply. */
export function FilterSheet<Draft extends FieldValues, Filter>({
  form,
  cleared,
  onApply,
  onClose,
  children,
}: FilterSheetProps<Draft, Filter>): ReactElement {
  const apply = form.handleSubmit((filter) => {
    onApply(filter);
    onClose();
  });
  return (
    <Sheet
      open
      title="Filters"
      onClose={onClose}
      action={<Button variant="ghost" label="Clear" onPress={() => form.reset(cleared)} />}
      footer={<Button size="large" label="Apply" onPress={apply} />}
    >
      <FormProvider {...form}>{children}</FormProvider>
    </Sheet>
  );
}
