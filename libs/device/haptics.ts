import * as Haptics from 'expo-haptics';

// Not every device can vibrate.
const ignore = (): void => undefined;

export const haptics = {
  shutter: (): void => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(ignore),
  success: (): void =>
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore),
  error: (): void =>
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignore),
};
