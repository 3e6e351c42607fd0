import * as Haptics from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';

const isAndroid = Platform.OS === 'android';

/** Lets the hand and a screen reader know of a tick. */
export function confirmTick(spoken: string): void {
  const haptic = isAndroid
    ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key)
    : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
  haptic.catch(console.warn);
  AccessibilityInfo.announceForAccessibilityWithOptions(spoken, { queue: true });
}

/** Lets the hand know that a tap did nothing. */
export function signalRefusal(): void {
  const haptic = isAndroid
    ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Long_Press)
    : Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
  haptic.catch(console.warn);
}
