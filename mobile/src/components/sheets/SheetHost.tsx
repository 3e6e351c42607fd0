import { useEffect, useRef } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useSheets } from '../../context/SheetContext';
import { useReducedMotion, useTheme } from '../../context/ThemeContext';
import { t } from '../../locales';
import { radius, size, space, timing } from '../../theme';
import { QuestionSheet } from './QuestionSheet';

export function SheetHost() {
  const { store, dismiss } = useSheets();
  const { isOpen, content, question, serial } = useStore(store);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const reducedMotion = useReducedMotion();
  const openedAt = useRef(0);

  useEffect(() => {
    if (isOpen) openedAt.current = performance.now();
    if (!isOpen || question) Keyboard.dismiss();
  }, [isOpen, question]);

  // The second half of a double tap lands on the backdrop that the first half raised.
  const onBackdrop = () => performance.now() - openedAt.current > timing.doubleTap && dismiss();

  return (
    <Modal
      isVisible={isOpen}
      deviceWidth={width}
      deviceHeight={height}
      aria-label={t('common.sheet')}
      onBackButtonPress={dismiss}
      customBackdrop={
        <Pressable onPress={onBackdrop} accessible={false} tabIndex={-1} style={styles.backdrop} />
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
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.stage, { paddingTop: insets.top + space.xl }]}
      >
        <View
          aria-hidden={!isOpen}
          onAccessibilityEscape={dismiss}
          style={[styles.sheet, { backgroundColor: colors.card, paddingBottom: insets.bottom }]}
        >
          <View key={serial} style={question ? styles.covered : styles.shown}>
            {content}
          </View>
          {question && <QuestionSheet {...question} />}
        </View>
      </KeyboardAvoidingView>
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
