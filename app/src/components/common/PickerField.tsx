import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Field, FIELD_BOX, type FieldProps } from "@/components/ui/field";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { cn } from "@/lib/cn";

type PickerFieldProps = FieldProps & {
  value: string | null | undefined;
  placeholder: string;
  onPress: () => void;
  onClear?: () => void;
};

/** Looks like an input, and opens a sheet to choose from. */
export function PickerField({
  value,
  placeholder,
  onPress,
  onClear,
  ...field
}: PickerFieldProps): ReactElement {
  const clear = value ? onClear : undefined;
  return (
    <Field {...field}>
      <View className={cn(FIELD_BOX, field.error && "border-red")}>
        <Pressable
          role="button"
          aria-label={`${field.label}: ${value ?? placeholder}`}
          onPress={onPress}
          className="min-h-12 flex-1 flex-row items-center gap-2 rounded-control px-3.5 active:opacity-60"
        >
          <Text tone={value ? "ink" : "label"} numberOfLines={1} className="flex-1 text-[16px]">
            {value ?? placeholder}
          </Text>
          {!clear && <Icon name="chevron-down" size={18} />}
        </Pressable>
        {clear && <IconButton icon="x" tone="muted" label={`Clear ${value}`} onPress={clear} />}
      </View>
    </Field>
  );
}
