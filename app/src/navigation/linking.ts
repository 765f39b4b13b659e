import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import { Platform } from "react-native";

import { stageOf } from "@/features/auth/hooks/useStage";
import { holdLink } from "@/services/session/heldLink";

import type { StackParams } from "./routes";

/** The screens that people send each other links to. */
const SHARED_SCREENS: unknown[] = ["LiftDetail", "Athlete"] satisfies (keyof StackParams)[];

/** A name that an address gives twice would reach its screen as a list, so the last one counts. */
function withoutRepeats(path: string): string {
  return path.replace(
    /\?.*/,
    (query) => `?${new URLSearchParams(Object.fromEntries(new URLSearchParams(query)))}`,
  );
}

/** Each screen's address: `/app/lifts/…` in a browser, and `sidejudge://lifts/…` on a phone. */
export const LINKING: LinkingOptions<StackParams> = {
  prefixes: ["sidejudge://"],
  getStateFromPath(path, config) {
    const state = getStateFromPath(withoutRepeats(path), config);
    const mustWait = stageOf() !== "athlete" && SHARED_SCREENS.includes(state?.routes.at(-1)?.name);
    if (mustWait) void holdLink(path.replace(/^\/?/, "/"));
    return mustWait ? undefined : state;
  },
  config: {
    path: Platform.select({ web: "app" }),
    // A linked screen opens over the tabs, so that Back has somewhere to go.
    initialRouteName: "Tabs",
    screens: {
      Welcome: "welcome",
      MagicLink: "magic",
      NewPassword: "new-password",
      Onboarding: "onboarding",
      Permissions: "onboarding/permissions",
      Tabs: {
        screens: {
          Feed: "feed",
          Leaderboard: "leaderboard",
          Record: "record",
          Notifications: "notifications",
          Profile: "profile",
        },
      },
      Camera: "camera",
      TakePreview: "takes/:liftId",
      AnalysisResult: "lifts/:liftId/result",
      SharePr: "lifts/:liftId/share",
      LiftDetail: "lifts/:liftId",
      Athlete: "athletes/:userId",
      Connections: "athletes/:userId/:list(followers|following)",
      Search: "search",
      EditProfile: "profile/edit",
      Records: "profile/records",
      Progress: "profile/progress",
      Settings: "settings",
      Password: "settings/password",
      Blocked: "settings/blocked",
      Moderation: "moderation",
    },
  },
};
