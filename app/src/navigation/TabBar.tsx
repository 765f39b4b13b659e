import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { View } from "react-native";

import { PAGE_COLUMN } from "@/components/common/Screen";
import { useUnreadCount } from "@/features/notifications/hooks/useNotices";
import { QueueStrip } from "@/features/queue/components/QueueStrip";

import type { TabParams } from "./routes";
import { TabButton } from "./TabButton";

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const unread = useUnreadCount();
  return (
    <View>
      <QueueStrip />
      <View className="border-t border-line bg-bar" style={{ paddingBottom: insets.bottom }}>
        <View role="navigation" className={PAGE_COLUMN}>
          <View role="tablist" className="h-[62px] flex-row overflow-hidden">
            {state.routes.map(({ key, name }, index) => (
              <TabButton
                key={key}
                name={name as keyof TabParams}
                active={index === state.index}
                unread={name === "Notifications" ? unread : 0}
                onPress={() => {
                  navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
                  navigation.navigate(name, undefined, { merge: true });
                }}
              />
            ))}
          </View>
        </View>
      </View>
    </View>
  );
}
