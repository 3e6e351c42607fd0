import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useIsScreenReaderOn } from '@/context/ScreenReaderContext';
import { useServices, useTrailingState } from '@/context/ServicesContext';
import { useReducedMotion } from '@/context/ThemeContext';
import { undoableAction } from '@/services/state';
import { size, space, timing } from '@/theme';
import { UndoBar } from './UndoBar';

const CONFIG: ToastConfig = { undo: ({ isVisible, props }) => <UndoBar isVisible={isVisible} {...props} /> };

export function UndoToast({ aboveTabBar }: { aboveTabBar: boolean }) {
  const { actions } = useServices();
  const action = undoableAction(useTrailingState());
  const { bottom } = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : timing.sheet;
  const lifetime = useIsScreenReaderOn() ? timing.undoWithScreenReader : timing.undo;
  // Level with the floating button.
  const bottomOffset = aboveTabBar ? bottom + size.tabBar + space.md : Math.max(bottom, space.sm) + space.sm;
  const isShown = action !== null;

  useEffect(() => {
    const props = { isOnNotebook: !aboveTabBar };
    if (isShown) return Toast.show({ bottomOffset, props, animationConfig: { type: 'timing', duration } });
    // Its empty place stays a moment, so that a tap just too late for Undo doesn't reach the row beneath.
    const leaving = setTimeout(Toast.hide, timing.aimFrom);
    return () => clearTimeout(leaving);
  }, [isShown, aboveTabBar, bottomOffset, duration]);

  useEffect(() => {
    if (!action) return;
    const expiring = setTimeout(() => actions.expireUndo(action), lifetime);
    return () => clearTimeout(expiring);
  }, [action, actions, lifetime]);

  return (
    <View style={styles.layer}>
      <Toast
        config={CONFIG}
        type="undo"
        position="bottom"
        autoHide={false}
        swipeable={false}
        avoidKeyboard={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The hidden toast waits below the screen, where a browser would otherwise let the app scroll to it.
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'box-none' },
});
