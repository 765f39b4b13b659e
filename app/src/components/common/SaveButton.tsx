import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { FieldNote } from "@/components/ui/field";
import type { Submission } from "@/lib/forms";

/** A form's main action, under the reason why it last failed. */
export function SaveButton({ form, label }: { form: Submission; label: string }): ReactElement {
  return (
    <View className="gap-3">
      <FieldNote error={form.failure} />
      <Button size="large" label={label} busy={form.saving} onPress={form.submit} />
    </View>
  );
}
