import * as Haptics from "expo-haptics";

export function tickHaptic(): void {
  void Haptics.selectionAsync();
}

export function successHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}
