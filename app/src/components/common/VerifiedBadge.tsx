import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { cn } from "@/lib/cn";

type VerifiedBadgeProps = { compact?: boolean };

/** Solid lime, so that it also reads over a thumbnail. Compact, it is the tick alone. */
export const VerifiedBadge = memo(function VerifiedBadge({
  compact = false,
}: VerifiedBadgeProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label="Verified"
      className={cn(
        "flex-row items-center justify-center gap-1 rounded-full bg-lime",
        compact ? "size-[18px]" : "min-h-[26px] pl-2 pr-2.5",
      )}
    >
      <Icon name="check" size={13} tone="onLime" />
      {!compact && (
        <Text variant="detail" tone="onLime" className="font-figure">
          Verified
        </Text>
      )}
    </View>
  );
});
