import type { ReactElement } from "react";
import { Pressable, View, type ViewProps } from "react-native";

import { cn } from "@/lib/cn";

type CardProps = ViewProps & {
  /** Edges the card in lime. */
  accent?: boolean;
  onPress?: () => void;
  /** What a screen reader says of a card that can be pressed, in place of its content. */
  label?: string;
};

export function Card({ accent, onPress, label, className, ...props }: CardProps): ReactElement {
  const frame = cn(
    "gap-3 rounded-card border bg-card p-4",
    accent ? "border-lime/30" : "border-line",
    onPress && "active:bg-raised",
    className,
  );
  return onPress ? (
    <Pressable role="button" aria-label={label} onPress={onPress} className={frame} {...props} />
  ) : (
    <View className={frame} {...props} />
  );
}
