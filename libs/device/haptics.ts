import * as Haptics from 'expo-haptics';

import { loggedAs } from '@/libs/log';

const notify = (type: Haptics.NotificationFeedbackType): void =>
  void Haptics.notificationAsync(type).catch(loggedAs('haptics'));

export const haptics = {
  shutter: (): void =>
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(loggedAs('haptics')),
  success: (): void => notify(Haptics.NotificationFeedbackType.Success),
  error: (): void => notify(Haptics.NotificationFeedbackType.Error),
};
