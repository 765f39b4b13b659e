import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { FeedScreen } from "@/screens/FeedScreen";
import { LeaderboardScreen } from "@/screens/LeaderboardScreen";
import { NotificationsScreen } from "@/screens/NotificationsScreen";
import { ProfileScreen } from "@/screens/ProfileScreen";
import { RecordScreen } from "@/screens/RecordScreen";

import type { TabParams } from "./routes";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Feed" getComponent={() => FeedScreen} />
      <Tab.Screen name="Leaderboard" getComponent={() => LeaderboardScreen} />
      <Tab.Screen name="Record" getComponent={() => RecordScreen} />
      <Tab.Screen name="Notifications" getComponent={() => NotificationsScreen} />
      <Tab.Screen name="Profile" getComponent={() => ProfileScreen} />
    </Tab.Navigator>
  );
}
