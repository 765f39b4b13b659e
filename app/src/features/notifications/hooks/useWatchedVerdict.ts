import { useNavigation } from "@react-navigation/native";

import { isInBackground } from "@/services/device/foreground";
import { useSocketEvent } from "@/services/socket/hooks";

import { useMarkRead } from "./useNotices";

/** A verdict that arrives before the lifter's eyes is not news, so it does not count on the tab. */
export function useWatchedVerdict(liftId: string): void {
  const navigation = useNavigation();
  const markRead = useMarkRead();
  useSocketEvent("notification.new", ({ notification: { id, type, refId } }) => {
    const watching = navigation.isFocused() && !isInBackground();
    if (watching && type === "analysis" && refId === liftId) markRead([id]);
  });
}
