import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./text";

export type FieldProps = { label: string; error?: string; hint?: string };

/** The box that inputs and pickers share. */
export const FIELD_BOX =
  "min-h-12 flex-row items-center rounded-control border border-firm bg-well";

/** A control with its label above, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View className="gap-2">
      <Text variant="label">{label}</Text>
      {children}
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

export function FieldNote({ error, hint }: Omit<FieldProps, "label">): ReactElement | null {
  if (error) {
    return (
      <Text role="alert" aria-live="polite" tone="red" className="text-[13px]">
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text tone="muted" className="text-[13px]">
      {hint}
    </Text>
  ) : null;
}
