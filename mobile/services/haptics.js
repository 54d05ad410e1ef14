import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

export const haptics = {
  // On Android, `impactAsync` drives the vibrator directly instead of using the system's feedback.
  playImpact: () =>
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key)
      : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
};
