import { type ReactNode, use, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { radius, space, type } from '@/theme';
import { AppText } from '../ui/AppText';
import { Remark } from '../ui/Remark';
import { RevealContext } from './FormScroll';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string | false;
}

/** The control inside carries the label for screen readers, so the visible one is hidden from them. */
export function Field({ label, error, hint, children }: FieldProps & { children: ReactNode }) {
  const view = useRef<View>(null);
  const revealer = use(RevealContext);

  useEffect(() => {
    if (error && view.current) revealer?.reveal(view.current);
  }, [error, revealer]);

  return (
    <View ref={view} collapsable={false} style={styles.field}>
      <AppText variant="label" tone="grey" aria-hidden>
        {label}
      </AppText>
      {children}
      <Remark text={error ?? hint} isError={error !== undefined} />
    </View>
  );
}

/** The box and text that every input shares. */
export function useInputStyle(error?: string) {
  const { colors } = useTheme();
  return [
    styles.input,
    {
      color: colors.ink,
      backgroundColor: colors.paper,
      borderColor: error ? colors.late : colors.fieldBorder,
    },
  ];
}

const styles = StyleSheet.create({
  field: { gap: space.xxs },
  input: {
    minHeight: 48,
    paddingHorizontal: space.sm,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.field,
    fontSize: type.body.style.fontSize,
  },
});
