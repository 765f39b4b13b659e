import { cva, type VariantProps } from "class-variance-authority";
import type { ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";

import { cn } from "@/lib/cn";
import type { Tone } from "@/lib/theme";

import { Icon, type IconName } from "./icon";

const frame = cva("size-11 items-center justify-center rounded-full", {
  variants: {
    variant: {
      ghost: "active:bg-raised",
      outline: "border border-firm bg-well active:bg-selected",
      scrim: "bg-black/60 active:bg-black/80",
    },
  },
  defaultVariants: { variant: "ghost" },
});

type IconButtonProps = Omit<PressableProps, "children" | "onPress"> &
  VariantProps<typeof frame> & {
    icon: IconName;
    /** What a screen reader says. */
    label: string;
    onPress: () => unknown;
    tone?: Tone;
    iconSize?: number;
  };

export function IconButton({
  icon,
  label,
  onPress,
  variant,
  tone = "ink",
  iconSize = 21,
  className,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={cn(frame({ variant }), props.disabled && "opacity-40", className)}
      {...props}
    >
      <Icon name={icon} size={iconSize} tone={tone} />
    </Pressable>
  );
}
