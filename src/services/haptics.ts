import * as ExpoHaptics from 'expo-haptics';

export interface Haptics {
  playConfirmation(): void;
  playWarning(): void;
}

export const deviceHaptics: Haptics = {
  playConfirmation: () => void ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  playWarning: () =>
    void ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Warning),
};
