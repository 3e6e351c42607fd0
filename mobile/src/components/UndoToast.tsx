import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useServices, useTrailingState } from '../context/ServicesContext';
import { useReducedMotion, useTheme } from '../context/ThemeContext';
import { t } from '../locales';
import { isScreenReaderOn } from '../services/device/feedback';
import { undoableTick } from '../services/state';
import { radius, shadow, size, space, timing } from '../theme';
import { AppText } from './ui/AppText';
import { Tappable } from './ui/Tappable';

/** Draws nothing once the tick can't be undone, so a toast that has left can't be reached or read out. */
function UndoBar() {
  const { actions } = useServices();
  const { colors } = useTheme();
  const name = undoableTick(useTrailingState())?.after.name;
  return (
    <View role="status" style={styles.region}>
      {name !== undefined && (
        <View style={[styles.bar, { backgroundColor: colors.toast }]}>
          <AppText variant="bar" color={colors.onToast} numberOfLines={2} style={styles.message}>
            {t('room.ticked', { name })}
          </AppText>
          <Tappable onPress={actions.undoLastTick} style={styles.undo}>
            <AppText variant="bar" color={colors.toastAction}>
              {t('room.undo')}
            </AppText>
          </Tappable>
        </View>
      )}
    </View>
  );
}

const CONFIG: ToastConfig = { undo: () => <UndoBar /> };

export function UndoToast({ aboveTabBar }: { aboveTabBar: boolean }) {
  const { actions } = useServices();
  const tick = undoableTick(useTrailingState());
  const { bottom } = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : timing.sheet;
  const bottomOffset = aboveTabBar ? bottom + size.tabBar + space.xs : Math.max(bottom, space.sm) + space.lg;
  const isShown = tick !== null;

  useEffect(() => {
    if (isShown) Toast.show({ bottomOffset, animationConfig: { type: 'timing', duration } });
    else Toast.hide();
  }, [isShown, bottomOffset, duration]);

  useEffect(() => {
    if (!tick) return;
    const expire = () => actions.expireUndo(tick);
    const timers = [
      setTimeout(() => void isScreenReaderOn().then((isOn) => isOn || expire()), timing.undo),
      setTimeout(expire, timing.undoWithScreenReader),
    ];
    return () => timers.forEach(clearTimeout);
  }, [tick, actions]);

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
  region: {
    alignSelf: 'stretch',
    justifyContent: 'flex-end',
    minHeight: 52,
    paddingLeft: 28,
    paddingRight: space.xl,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    borderRadius: radius.field,
    ...shadow.floating,
  },
  message: { flex: 1, paddingLeft: space.lg, paddingVertical: space.xxs, fontWeight: '400' },
  undo: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: space.lg },
});
