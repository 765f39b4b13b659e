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

const SCREENS: Record<Stage, ReactElement> = {
  signedOut: <Stack.Screen name="Welcome" component={WelcomeScreen} />,
  newPassword: <Stack.Screen name="NewPassword" component={NewPasswordScreen} />,
  onboarding: <Stack.Screen name="Onboarding" component={AboutYouScreen} />,
  permissions: <Stack.Screen name="Permissions" component={PermissionsScreen} />,
  athlete: (
    <>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Camera" component={CameraScreen} options={NO_SWIPE_BACK} />
      <Stack.Screen name="TakePreview" component={TakePreviewScreen} options={NO_SWIPE_BACK} />
      <Stack.Screen name="AnalysisResult" component={AnalysisResultScreen} />
      <Stack.Screen name="SharePr" component={SharePrScreen} />
      <Stack.Screen name="LiftDetail" component={LiftDetailScreen} />
      <Stack.Screen name="Athlete" component={AthleteScreen} />
      <Stack.Screen name="Connections" component={ConnectionsScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="Records" component={RecordsScreen} />
      <Stack.Screen name="Progress" component={ProgressScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Password" component={PasswordScreen} />
      <Stack.Screen name="Blocked" component={BlockedScreen} />
      <Stack.Screen name="Moderation" component={ModerationScreen} />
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
        <Stack.Screen name="MagicLink" component={MagicLinkScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
