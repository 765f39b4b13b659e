import { accountRoutes } from "./features/account/routes";
import { analysisRoutes } from "./features/analysis/routes";
import { athleteRoutes } from "./features/athletes/routes";
import { authRoutes } from "./features/auth/routes";
import { commentRoutes } from "./features/comments/routes";
import { exportRoutes } from "./features/export/routes";
import { feedRoutes } from "./features/feed/routes";
import { gymRoutes } from "./features/gyms/routes";
import { leaderboardRoutes } from "./features/leaderboard/routes";
import { liftRoutes } from "./features/lifts/routes";
import { mediaRoutes } from "./features/media/routes";
import { moderationRoutes } from "./features/moderation/routes";
import { notificationRoutes } from "./features/notifications/routes";
import { progressRoutes } from "./features/progress/routes";
import { reactionRoutes } from "./features/reactions/routes";
import { searchRoutes } from "./features/search/routes";
import { shareRoutes } from "./features/share/routes";
import { systemRoutes } from "./features/system/routes";
import { uploadRoutes } from "./features/uploads/routes";
import type { Route } from "./http/route";

export const ROUTES: Route[] = [
  ...accountRoutes,
  ...analysisRoutes,
  ...athleteRoutes,
  ...authRoutes,
  ...commentRoutes,
  ...exportRoutes,
  ...feedRoutes,
  ...gymRoutes,
  ...leaderboardRoutes,
  ...liftRoutes,
  ...mediaRoutes,
  ...moderationRoutes,
  ...notificationRoutes,
  ...progressRoutes,
  ...reactionRoutes,
  ...searchRoutes,
  ...shareRoutes,
  ...systemRoutes,
  ...uploadRoutes,
];
