import { accountEndpoints } from "./account";
import { athleteEndpoints } from "./athletes";
import { authEndpoints } from "./auth";
import { feedEndpoints } from "./feed";
import { gymEndpoints } from "./gyms";
import { leaderboardEndpoints } from "./leaderboard";
import { liftEndpoints } from "./lifts";
import { moderationEndpoints } from "./moderation";
import { notificationEndpoints } from "./notifications";
import { progressEndpoints } from "./progress";
import { shareEndpoints } from "./share";
import { socialEndpoints } from "./social";
import { systemEndpoints } from "./system";
import { uploadEndpoints } from "./uploads";

/** Every HTTP route of the server. */
export const API = {
  ...accountEndpoints,
  ...athleteEndpoints,
  ...authEndpoints,
  ...feedEndpoints,
  ...gymEndpoints,
  ...leaderboardEndpoints,
  ...liftEndpoints,
  ...moderationEndpoints,
  ...notificationEndpoints,
  ...progressEndpoints,
  ...shareEndpoints,
  ...socialEndpoints,
  ...systemEndpoints,
  ...uploadEndpoints,
};

export type EndpointName = keyof typeof API;
