import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

export function celebrate(): void {
  // A device without a motor rejects, and the screen already shows the news.
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
