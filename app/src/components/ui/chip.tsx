import type { ReactElement } from "react";
import { Pressable, type PressableProps, View } from "react-native";

import { cn } from "@/lib/cn";

import type { ChoiceProps } from "./choice";
import { Icon, type IconName } from "./icon";
import { pressOnSpace } from "./keyboard";
import { Text } from "./text";

type ChipProps = Omit<PressableProps, "children"> & {
  label: string;
  selected?: boolean;
  icon?: IconName;
  /** Gives a selected chip the cross of an applied filter. */
  onClear?: () => void;
};

export function Chip({
  label,
  selected = false,
  icon,
  onClear,
  className,
  ...props
}: ChipProps): ReactElement {
  const tone = selected ? "onLime" : "body";
  const clearable = selected && onClear !== undefined;
  return (
    <View
      className={cn(
        "max-w-full flex-row rounded-full border",
        selected ? "border-lime bg-lime" : "border-firm bg-well",
        className,
      )}
    >
      <Pressable
        role="button"
        className={cn(
          "min-h-11 min-w-11 shrink grow flex-row items-center justify-center gap-1.5 rounded-full px-4 active:opacity-60",
          clearable && "pr-0",
        )}
        {...props}
      >
        {icon && <Icon name={icon} size={15} tone={tone} />}
        <Text tone={tone} numberOfLines={1} className="shrink font-strong">
          {label}
        </Text>
      </Pressable>
      {clearable && (
        <Pressable
          role="button"
          aria-label={`Clear ${label}`}
          onPress={onClear}
          className="min-h-11 w-11 items-center justify-center rounded-full active:opacity-60"
        >
          <Icon name="x" size={16} tone={tone} />
        </Pressable>
      )}
    </View>
  );
}

export function ChipGroup<T>({
  label,
  options,
  value,
  onChange,
  className,
}: ChoiceProps<T>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={cn("flex-row flex-wrap gap-2", className)}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          {...pressOnSpace(() => onChange(option.value))}
        />
      ))}
    </View>
  );
}
