import { NotificationFeedbackType, notificationAsync } from "expo-haptics";

export function buzz(correct: boolean): void {
  void notificationAsync(correct ? NotificationFeedbackType.Success : NotificationFeedbackType.Error).catch(() => {});
}
