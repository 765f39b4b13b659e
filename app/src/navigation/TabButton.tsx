import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { cn } from "@/lib/cn";

import type { TabParams } from "./routes";

const ICONS: Record<keyof TabParams, IconName> = {
  Feed: "home",
  Leaderboard: "bar-chart-2",
  Record: "video",
  Notifications: "bell",
  Profile: "user",
};

/** These need more than a fifth of a small phone. */
const LONG_NAMES: (keyof TabParams)[] = ["Leaderboard", "Notifications"];

const MOST_SHOWN = 99;

type TabButtonProps = {
  name: keyof TabParams;
  active: boolean;
  unread?: number;
  onPress: () => void;
};

export function TabButton({ name, active, unread = 0, onPress }: TabButtonProps): ReactElement {
  const tone = active ? "lime" : "label";
  return (
    <Pressable
      role="tab"
      aria-label={unread > 0 ? `${name}, ${unread} unread` : name}
      aria-selected={active}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      onPress={onPress}
      className={cn(
        "flex-1 items-center justify-center gap-1 active:opacity-60",
        LONG_NAMES.includes(name) && "min-w-[88px]",
      )}
    >
      <View>
        <Icon name={ICONS[name]} size={22} tone={tone} />
        {unread > 0 && (
          <View className="absolute -top-1.5 left-3 h-[18px] min-w-[18px] items-center justify-center rounded-full bg-lime px-1">
            <Text
              variant="label"
              tone="onLime"
              allowFontScaling={false}
              className="tracking-normal"
            >
              {unread > MOST_SHOWN ? `${MOST_SHOWN}+` : unread}
            </Text>
          </View>
        )}
      </View>
      {/* The five names only just fit, so they cannot scale. */}
      <Text
        variant="label"
        tone={tone}
        allowFontScaling={false}
        className="pointer-events-none w-[90px] text-center tracking-[-0.3px]"
      >
        {name}
      </Text>
    </Pressable>
  );
}
