import type { ReactElement } from "react";
import type { UseControllerReturn } from "react-hook-form";
import { TextInput, View } from "react-native";

import { Text } from "@/components/ui/text";
import { cn } from "@/lib/cn";
import { COLORS } from "@/lib/theme";

import type { PlanText } from "../setPlan";

type NumberTileProps = {
  label: string;
  caption: string;
  entry: UseControllerReturn<PlanText, "weight" | "reps">;
  active: boolean;
  onFocus: () => void;
};

/** A real input, so that a hardware keyboard, paste and screen readers work beside the keypad. */
export function NumberTile({
  label,
  caption,
  entry: {
    field: { ref, value, onChange },
    fieldState: { invalid },
  },
  active,
  onFocus,
}: NumberTileProps): ReactElement {
  return (
    <View
      className={cn(
        "flex-1 rounded-card border",
        active ? "border-lime bg-raised" : "border-line bg-well",
        invalid && "border-red",
      )}
    >
      <Text
        aria-hidden
        variant="label"
        tone={active ? "lime" : "label"}
        maxFontSizeMultiplier={1.2}
        className="pointer-events-none absolute inset-x-0 top-3 text-center"
      >
        {caption}
      </Text>
      <TextInput
        ref={ref}
        aria-label={label}
        aria-invalid={invalid}
        value={value}
        onChangeText={onChange}
        onFocus={onFocus}
        inputMode="none"
        selectTextOnFocus
        placeholder="0"
        placeholderTextColor={COLORS.label}
        selectionColor={COLORS.dimLime}
        allowFontScaling={false}
        className="h-[88px] w-full px-1 pb-0 pt-5 text-center font-figure text-[38px] text-ink web:outline-none"
      />
    </View>
  );
}
