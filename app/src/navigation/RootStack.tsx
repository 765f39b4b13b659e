import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import type { Stage } from "@/features/auth/hooks/useStage";
import { AboutYouScreen } from "@/screens/AboutYouScreen";
import { AnalysisResultScreen } from "@/screens/AnalysisResultScreen";
import { AthleteScreen } from "@/screens/AthleteScreen";
import { BlockedScreen } from "@/screens/BlockedScreen";
import { CameraScreen } from "@/screens/CameraScreen";
import { ConnectionsScreen } from "@/screens/ConnectionsScreen";
import { EditProfileScreen } from "@/screens/EditProfileScreen";
import { LiftDetailScreen } from "@/screens/LiftDetailScreen";
import { MagicLinkScreen } from "@/screens/MagicLinkScreen";
import { ModerationScreen } from "@/screens/ModerationScreen";
import { NewPasswordScreen } from "@/screens/NewPasswordScreen";
import { PasswordScreen } from "@/screens/PasswordScreen";
import { PermissionsScreen } from "@/screens/PermissionsScreen";
import { ProgressScreen } from "@/screens/ProgressScreen";
import { RecordsScreen } from "@/screens/RecordsScreen";
import { SearchScreen } from "@/screens/SearchScreen";
import { SettingsScreen } from "@/screens/SettingsScreen";
import { SharePrScreen } from "@/screens/SharePrScreen";
import { TakePreviewScreen } from "@/screens/TakePreviewScreen";
import { WelcomeScreen } from "@/screens/WelcomeScreen";

import { COVERED_SCREENS } from "./coveredScreens";
import type { StackParams } from "./routes";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator<StackParams>();

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back, which would take the drag from the video's timeline.
  fullScreenGestureEnabled: false,
};

const NO_SWIPE_BACK = { gestureEnabled: false };

/** `getComponent` lets Metro's inline requires put off a screen's code until it is opened. */
const SCREENS: Record<Stage, ReactElement> = {
  signedOut: <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />,
  newPassword: <Stack.Screen name="NewPassword" getComponent={() => NewPasswordScreen} />,
  onboarding: <Stack.Screen name="Onboarding" getComponent={() => AboutYouScreen} />,
  permissions: <Stack.Screen name="Permissions" getComponent={() => PermissionsScreen} />,
  athlete: (
    <>
      <Stack.Screen name="Tabs" getComponent={() => Tabs} />
      <Stack.Screen name="Camera" getComponent={() => CameraScreen} options={NO_SWIPE_BACK} />
      <Stack.Screen
        name="TakePreview"
        getComponent={() => TakePreviewScreen}
        options={NO_SWIPE_BACK}
      />
      <Stack.Screen name="AnalysisResult" getComponent={() => AnalysisResultScreen} />
      <Stack.Screen name="SharePr" getComponent={() => SharePrScreen} />
      <Stack.Screen name="LiftDetail" getComponent={() => LiftDetailScreen} />
      <Stack.Screen name="Athlete" getComponent={() => AthleteScreen} />
      <Stack.Screen name="Connections" getComponent={() => ConnectionsScreen} />
      <Stack.Screen name="Search" getComponent={() => SearchScreen} />
      <Stack.Screen name="EditProfile" getComponent={() => EditProfileScreen} />
      <Stack.Screen name="Records" getComponent={() => RecordsScreen} />
      <Stack.Screen name="Progress" getComponent={() => ProgressScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="Password" getComponent={() => PasswordScreen} />
      <Stack.Screen name="Blocked" getComponent={() => BlockedScreen} />
      <Stack.Screen name="Moderation" getComponent={() => ModerationScreen} />
    </>
  ),
};

type RootStackProps = { stage: Stage; accountId: string | null };

export function RootStack({ stage, accountId }: RootStackProps): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {/* A change of key closes every screen that the last account had open. */}
      <Stack.Group navigationKey={accountId ?? "nobody"} {...COVERED_SCREENS}>
        {SCREENS[stage]}
        <Stack.Screen name="MagicLink" getComponent={() => MagicLinkScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
