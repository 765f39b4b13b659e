import type { ReactElement } from "react";
import { View } from "react-native";

import { cn } from "@/lib/cn";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const TINTS = {
  muted: "border-firm bg-raised",
  lime: "border-lime/30 bg-lime/10",
  green: "border-green/30 bg-green/10",
  amber: "border-amber/30 bg-amber/10",
  red: "border-red/30 bg-red/10",
};

type TagProps = { label: string; tone?: keyof typeof TINTS; icon?: IconName; className?: string };

export function Tag({ label, tone = "muted", icon, className }: TagProps): ReactElement {
  return (
    <View
      className={cn(
        "min-h-[26px] max-w-full flex-row items-center gap-1.5 rounded-full border px-2.5",
        TINTS[tone],
        className,
      )}
    >
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text variant="detail" tone={tone} numberOfLines={1} className="shrink font-figure">
        {label}
      </Text>
    </View>
  );
}
