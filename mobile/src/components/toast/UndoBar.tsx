import { StyleSheet, View } from 'react-native';
import { useServices, useTrailingState } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { t } from '@/locales';
import { sentences } from '@/locales/phrases';
import { undoableAction } from '@/services/state';
import { radius, shadow, size, space } from '@/theme';
import { BINDING, PAGE_LEFT, PAGE_RIGHT } from '../notebook/metrics';
import { AppText } from '../ui/AppText';
import { Tappable } from '../ui/Tappable';
import { toastText } from './toastText';

/** Draws nothing once there is nothing to undo, so a toast that has left can't be reached or read out. */
export function UndoBar({ isVisible, isOnNotebook }: { isVisible: boolean; isOnNotebook: boolean }) {
  const { actions } = useServices();
  const { colors } = useTheme();
  const state = useTrailingState();
  const action = undoableAction(state);
  const text = action && state.home && toastText(action, state.home, state.today, state.settings.personId);
  // A phone doesn't speak a `status`. A tick has been spoken already, with its haptic.
  useAnnouncement(action?.kind !== 'tick' && sentences(text?.title, text?.detail));
  return (
    <View style={[styles.lane, isOnNotebook ? styles.onNotebook : styles.onRooms]}>
      <View role="status" collapsable={false} style={[styles.place, !isVisible && styles.vacated]}>
        {text && (
          <View style={[styles.bar, { backgroundColor: colors.toast }]}>
            <View style={styles.message}>
              <AppText variant="toast" color={colors.onToast} numberOfLines={1}>
                {text.title}
              </AppText>
              {text.detail && (
                <AppText variant="toastDetail" color={colors.onToast} numberOfLines={3}>
                  {text.detail}
                </AppText>
              )}
            </View>
            {/* The toast library asks for any touch that slides 3 px, even with swiping off. */}
            {action?.kind !== 'saved' && (
              <Tappable onPress={actions.undo} cancelable={false} style={styles.undo}>
                <AppText variant="bar" color={colors.toastAction}>
                  {t('room.undo')}
                </AppText>
              </Tappable>
            )}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { alignSelf: 'stretch', pointerEvents: 'box-none' },
  onRooms: { paddingHorizontal: space.lg },
  // Between the spiral and the +.
  onNotebook: {
    paddingLeft: PAGE_LEFT + BINDING,
    paddingRight: PAGE_RIGHT + space.xs + size.floatingButton + space.xs,
  },
  place: { minHeight: size.floatingButton },
  vacated: { pointerEvents: 'none' },
  bar: {
    flexGrow: 1,
    flexDirection: 'row',
    // A long word for Undo goes under the message on a narrow phone.
    flexWrap: 'wrap',
    alignContent: 'stretch',
    justifyContent: 'flex-end',
    alignItems: 'center',
    borderRadius: radius.field,
    ...shadow.floating,
  },
  // The name and two lines of detail are exactly as tall as the + beside them.
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 104, paddingLeft: space.sm, paddingVertical: 2 },
  undo: { alignSelf: 'stretch', justifyContent: 'center', paddingLeft: space.xs, paddingRight: space.sm },
});
