import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { cn } from "@/lib/cn";
import { useLargeType } from "@/lib/useLargeType";

import type { ChoiceProps } from "./choice";
import { pressOnSpace } from "./keyboard";
import { Text } from "./text";

export function Segments<T>({
  label,
  options,
  value,
  onChange,
  className,
}: ChoiceProps<T>): ReactElement {
  // Many segments, or large ones, only fit a small phone when each is as wide as its word.
  const isCrowded = useLargeType() || options.length > 3;
  // On a phone equal shares take the whole row, and "kg" and "lb" are equally wide without them.
  const width =
    isCrowded || options.every((option) => option.label.length <= 2) ? "grow" : "flex-1";
  const unanswered = !options.some((option) => option.value === value);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={cn("flex-row flex-wrap rounded-control border border-line bg-bar", className)}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            {...pressOnSpace(() => onChange(option.value))}
            className={cn("min-h-11 min-w-11 rounded-control p-[3px] active:opacity-60", width)}
          >
            <View
              className={cn(
                "grow items-center justify-center rounded-[9px] border px-1",
                chosen ? "border-label/40 bg-selected" : "border-transparent",
                unanswered && "border-firm",
              )}
            >
              <Text tone={chosen ? "ink" : "muted"} className="text-center font-strong">
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
