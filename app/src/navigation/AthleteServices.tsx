import { useAccountRefresh } from "@/features/account/hooks/useAccountRefresh";
import { useLiveLifts } from "@/features/lifts/hooks/useLiveLifts";
import { useLiveNotices } from "@/features/notifications/hooks/useLiveNotices";
import { usePush } from "@/features/notifications/hooks/usePush";
import { useQueueRunner } from "@/features/queue/hooks/useQueueRunner";
import { useSocketConnection } from "@/services/socket/hooks";

import { useHeldLink } from "./useHeldLink";

/** What runs for as long as an athlete is signed in, whatever the screen. */
export function AthleteServices(): null {
  useAccountRefresh();
  useSocketConnection();
  useQueueRunner();
  useLiveLifts();
  useLiveNotices();
  usePush();
  useHeldLink();
  return null;
}
