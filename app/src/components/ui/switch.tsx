import * as SwitchPrimitive from "@rn-primitives/switch";
import type { ReactElement } from "react";
import { View } from "react-native";

import { cn } from "@/lib/cn";

export type SwitchProps = {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
};

export function Switch({ label, checked, onChange, disabled }: SwitchProps): ReactElement {
  return (
    <SwitchPrimitive.Root
      aria-label={label}
      checked={checked}
      onCheckedChange={onChange}
      disabled={disabled}
      className={cn("h-11 justify-center rounded-full active:opacity-70", disabled && "opacity-40")}
    >
      <View
        className={cn(
          "h-[30px] w-[50px] justify-center rounded-full border px-[3px]",
          checked ? "items-end border-lime bg-lime" : "items-start border-label/60 bg-raised",
        )}
      >
        <View className={cn("size-[22px] rounded-full", checked ? "bg-onLime" : "bg-muted")} />
      </View>
    </SwitchPrimitive.Root>
  );
}
