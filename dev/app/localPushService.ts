import { AppState } from "react-native";

import { describeNotice } from "@/features/notifications/wording";
import type { PushService } from "@/services/push/PushService";
import { useSession } from "@/services/session/store";
import { watchSocketEvent } from "@/services/socket/events";

import { allowAlerts, showAlert, watchAlertTaps } from "./systemAlerts";

/**
 * Push without a vendor: the socket's notifications become banners while the app is open, and the
 * system's alerts behind other apps. It falls silent once the system suspends the app.
 */
export const localPushService: PushService = {
  register: allowAlerts,

  onReceive(callback) {
    const unwatchTaps = watchAlertTaps((notice) => callback({ notice, tapped: true }));
    const unwatchSocket = watchSocketEvent("notification.new", ({ notification: notice }) => {
      const user = useSession.getState().lastUser;
      if (AppState.currentState !== "background") callback({ notice, tapped: false });
      else if (user?.alerts[notice.type]) void showAlert(notice, describeNotice(notice, user.unit));
    });
    return () => {
      unwatchTaps();
      unwatchSocket();
    };
  },
};
