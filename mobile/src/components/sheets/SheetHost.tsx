import { useEffect } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useSheets } from '@/context/SheetContext';
import { useReducedMotion, useTheme } from '@/context/ThemeContext';
import { t } from '@/locales';
import { radius, size, space, timing } from '@/theme';
import { GuardedPressable } from '../taps/GuardedPressable';
import { IsLiveContext } from '../taps/useTap';
import { KeyboardRoom } from '../ui/KeyboardRoom';
import { guardEscapeKey } from './escapeKey';
import { FocusReturn } from './FocusReturn';
import { QuestionSheet } from './QuestionSheet';

const neverLive = () => false;

export function SheetHost() {
  const sheets = useSheets();
  const { store, dismiss } = sheets;
  const { isOpen, content, question, serial } = useStore(store);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const reducedMotion = useReducedMotion();

  useEffect(() => {
    if (!isOpen || question) Keyboard.dismiss();
  }, [isOpen, question]);

  useEffect(() => guardEscapeKey(), []);

  return (
    <Modal
      isVisible={isOpen}
      deviceWidth={width}
      deviceHeight={height}
      aria-label={t('common.sheet')}
      onModalShow={sheets.noteShown}
      onBackButtonPress={dismiss}
      customBackdrop={
        <GuardedPressable onPress={dismiss} accessible={false} tabIndex={-1} style={styles.backdrop} />
      }
      backdropOpacity={0.45}
      animationIn={reducedMotion ? 'fadeIn' : 'slideInUp'}
      animationOut={reducedMotion ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={timing.sheet}
      animationOutTiming={timing.sheet}
      backdropTransitionInTiming={timing.sheet}
      backdropTransitionOutTiming={timing.sheet}
      statusBarTranslucent
      style={styles.modal}
    >
      <FocusReturn />
      <KeyboardRoom pointerEvents="box-none" style={[styles.stage, { paddingTop: insets.top + space.xl }]}>
        <View
          aria-hidden={!isOpen}
          // Flattened, it would not be its content's parent, and VoiceOver's escape would never reach it.
          collapsable={false}
          onAccessibilityEscape={dismiss}
          style={[styles.sheet, { backgroundColor: colors.card, paddingBottom: insets.bottom }]}
        >
          <IsLiveContext value={question ? neverLive : sheets.isOpen}>
            <View key={serial} collapsable={false} style={question ? styles.covered : styles.shown}>
              {content}
            </View>
          </IsLiveContext>
          {question && (
            <IsLiveContext value={sheets.isOpen}>
              <View role="alertdialog" aria-label={question.title} style={styles.shown}>
                <QuestionSheet {...question} />
              </View>
            </IsLiveContext>
          )}
        </View>
      </KeyboardRoom>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: 'black' },
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    width: '100%',
    maxWidth: size.column,
    flexShrink: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  shown: { flexShrink: 1 },
  covered: { display: 'none' },
});
