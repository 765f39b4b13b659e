import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { View } from "react-native";

import { PAGE_COLUMN } from "@/components/common/Screen";

import type { TabParams } from "./routes";
import { TabButton } from "./TabButton";

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View>
      <View className="border-t border-line bg-bar" style={{ paddingBottom: insets.bottom }}>
        <View role="navigation" className={PAGE_COLUMN}>
          <View role="tablist" className="h-[62px] flex-row">
            {state.routes.map(({ key, name }, index) => (
              <TabButton
                key={key}
                name={name as keyof TabParams}
                active={index === state.index}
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
