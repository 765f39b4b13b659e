import { zodResolver } from "@hookform/resolvers/zod";
import {
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";

import { ApiError, messageOf } from "@/services/api/errors";

/** Shows a failed save beside the fields at fault, or else as the form's `root` error. */
function showRefusal<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, "getValues" | "setError">,
  error: unknown,
): void {
  const named = error instanceof ApiError ? Object.entries(error.fields) : [];
  const atFault = named.filter(([name]) => name in form.getValues());
  for (const [name, message] of atFault) {
    form.setError(name as FieldPath<Values>, { message }, { shouldFocus: true });
  }
  if (atFault.length === 0) form.setError("root", { message: messageOf(error) });
}

export type FieldBinding<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export type Submission = {
  submit: () => Promise<void>;
  saving: boolean;
  /** Why the save failed, where no one field is at fault. */
  failure: string | undefined;
};

export type SavingForm<Schema extends z.ZodType<unknown, FieldValues>> = UseFormReturn<
  z.input<Schema>,
  unknown,
  z.output<Schema>
> &
  Submission;

/** A form that checks its values, saves them, and on a failure says why and keeps what was typed. */
export function useSavingForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  save: (values: Output) => Promise<unknown>,
): SavingForm<z.ZodType<Output, Values>> {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { isSubmitting, errors } = form.formState;

  async function submit(): Promise<void> {
    // The keyboard's Go key still works while the button is busy.
    if (isSubmitting) return;
    await form.handleSubmit((values) => save(values).catch((error) => showRefusal(form, error)))();
  }

  return { ...form, submit, saving: isSubmitting, failure: errors.root?.message };
}
