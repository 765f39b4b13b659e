import { useAccountRefresh } from "@/features/account/hooks/useAccountRefresh";
import { useSocketConnection } from "@/services/socket/hooks";

/** What runs for as long as an athlete is signed in, whatever the screen. */
export function AthleteServices(): null {
  useAccountRefresh();
  useSocketConnection();
  return null;
}
