import { AccessibilityInfo } from 'react-native';

/** Says whether one is on, now and whenever that changes. Returns how to stop. */
export function watchScreenReader(listener: (isOn: boolean) => void): () => void {
  void AccessibilityInfo.isScreenReaderEnabled().then(listener);
  const changes = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
  return () => changes.remove();
}
