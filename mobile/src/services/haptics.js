// Haptic feedback. A device without a vibration motor rejects, which must not fail the action.
import * as Haptics from 'expo-haptics';
import { ignoreFailure } from '../lib/errors';

export const haptics = {
  playSelection: () => ignoreFailure(Haptics.selectionAsync()),
  playLightImpact: () => ignoreFailure(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  playMediumImpact: () => ignoreFailure(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  playSuccess: () =>
    ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
};
