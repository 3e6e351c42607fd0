import { AndroidHaptics, impactAsync, ImpactFeedbackStyle, performAndroidHapticsAsync } from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';

/** Lets the hand and a screen reader know of a tick. */
export function confirmTick(spoken: string): void {
  const haptic =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
      : impactAsync(ImpactFeedbackStyle.Light);
  haptic.catch(console.warn);
  AccessibilityInfo.announceForAccessibilityWithOptions(spoken, { queue: true });
}
