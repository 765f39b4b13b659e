import { cva } from "class-variance-authority";
import type { ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";

import { cn } from "@/lib/cn";
import type { Tone } from "@/lib/theme";

import { Icon, type IconName } from "./icon";
import { Spinner } from "./spinner";
import { Text } from "./text";

const LABEL_TONES = {
  primary: "onLime",
  outline: "ink",
  ghost: "body",
  destructive: "red",
} as const satisfies Record<string, Tone>;

const frame = cva("flex-row items-center justify-center gap-2 border py-2", {
  variants: {
    variant: {
      primary: "border-lime bg-lime active:opacity-80",
      outline: "border-firm bg-well active:bg-selected",
      ghost: "border-transparent active:bg-raised",
      destructive: "border-red/30 bg-red/10 active:bg-red/20",
    },
    size: { regular: "min-h-11 rounded-control px-4", large: "min-h-14 rounded-card px-5" },
  },
});

type ButtonProps = Omit<PressableProps, "children" | "onPress"> & {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof LABEL_TONES;
  size?: "regular" | "large";
  icon?: IconName;
  /** Shows a spinner in place of the label, and takes no presses. */
  busy?: boolean;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  busy = false,
  disabled,
  className,
  ...props
}: ButtonProps): ReactElement {
  const tone = LABEL_TONES[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={busy || disabled}
      onPress={() => onPress()}
      className={cn(frame({ variant, size }), disabled && "opacity-40", className)}
      {...props}
    >
      {busy ? (
        <Spinner label="Working" tone={tone} />
      ) : (
        <>
          {icon && <Icon name={icon} size={17} tone={tone} />}
          <Text
            tone={tone}
            className={cn("shrink text-center font-strong", size === "large" && "text-[16px]")}
          >
            {label}
          </Text>
        </>
      )}
    </Pressable>
  );
}
