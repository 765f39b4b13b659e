import { type Notice, notificationSchema } from "@sidejudge/core";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

const CHANNEL_ID = "activity";

export async function allowAlerts(): Promise<void> {
  // Android shows its prompt only once the app has a channel.
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: "Activity",
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  await Notifications.requestPermissionsAsync();
}

export async function showAlert(notice: Notice, body: string): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: notice.id,
    content: { title: "Sidejudge", body, data: notice },
    trigger: { channelId: CHANNEL_ID },
  });
}

/** Reports each tapped alert, beginning with the one that started the app. */
export function watchAlertTaps(onTap: (notice: Notice) => void): () => void {
  function report(response: Notifications.NotificationResponse | null): void {
    const notice = notificationSchema.safeParse(response?.notification.request.content.data);
    if (!notice.success) return;
    Notifications.clearLastNotificationResponse();
    onTap(notice.data);
  }
  report(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  return () => subscription.remove();
}
