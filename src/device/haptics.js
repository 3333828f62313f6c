import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

export const haptics = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};
