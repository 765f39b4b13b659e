import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { Discipline } from "@sidejudge/core";

export type TabParams = {
  Feed: undefined;
  Leaderboard: { gymId?: string; discipline?: Discipline } | undefined;
  Record: undefined;
  Notifications: undefined;
  Profile: undefined;
};

export type StackParams = {
  Welcome: undefined;
  MagicLink: { token?: string } | undefined;
  NewPassword: undefined;
  Onboarding: undefined;
  Permissions: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Camera: undefined;
  TakePreview: { liftId: string };
  AnalysisResult: { liftId: string };
  SharePr: { liftId: string };
  LiftDetail: { liftId: string; section?: "comments" };
  Athlete: { userId: string };
  Connections: { userId: string; list: "followers" | "following" };
  Search: { q?: string } | undefined;
  EditProfile: undefined;
  Records: undefined;
  Progress: undefined;
  Settings: undefined;
  Password: undefined;
  Blocked: undefined;
  Moderation: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  ScreenProps<keyof StackParams>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends StackParams {}
  }
}
