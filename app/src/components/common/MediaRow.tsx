import type { ReactElement, ReactNode } from "react";
import { Pressable } from "react-native";

import { Box } from "@/components/ui/plain";
import { Text } from "@/components/ui/text";
import { cn } from "@/lib/cn";

const FACE = "min-h-[68px] flex-1 flex-row items-center gap-3 px-4 py-2.5";

type MediaRowProps = {
  /** An avatar, a thumbnail or a rank. */
  leading?: ReactNode;
  title: string;
  detail?: string;
  /** Shown inside what is pressed, such as a figure. */
  trailing?: ReactNode;
  /** A control of its own, beside what is pressed. */
  action?: ReactNode;
  onPress?: () => void;
  /** What a screen reader says in place of the row's content. */
  label?: string;
  className?: string;
};

export function MediaRow({
  leading,
  title,
  detail,
  trailing,
  action,
  onPress,
  label,
  className,
}: MediaRowProps): ReactElement {
  const face = (
    <>
      {leading}
      <Box className="flex-1 gap-0.5">
        <Text variant="row" numberOfLines={2}>
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </Box>
      {trailing}
    </>
  );
  return (
    <Box className={cn("flex-row items-center border-b border-divider", className)}>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={label}
          onPress={onPress}
          className={cn(FACE, "active:bg-raised")}
        >
          {face}
        </Pressable>
      ) : (
        <Box className={FACE}>{face}</Box>
      )}
      {action && <Box className="pr-4">{action}</Box>}
    </Box>
  );
}
