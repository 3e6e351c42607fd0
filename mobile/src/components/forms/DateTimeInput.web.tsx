import type { ChangeEvent, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { unstable_createElement } from 'react-native-web';
import { useTheme } from '../../context/ThemeContext';
import { size, type } from '../../theme';
import { GuardedInput } from '../taps/GuardedInput';
import type { DateTimeInputProps } from './DateTimeInput';

export function DateTimeInput({ mode, label, value, onChange, style }: DateTimeInputProps): ReactElement {
  const { colors } = useTheme();
  const input = unstable_createElement('input', {
    type: mode,
    'aria-label': label,
    value,
    onChange: (event: ChangeEvent<HTMLInputElement>) => onChange(event.target.value),
    style: [styles.input, { color: colors.ink }, style],
  });
  return <GuardedInput>{input}</GuardedInput>;
}

const styles = StyleSheet.create({
  input: {
    minHeight: size.touch,
    boxSizing: 'border-box',
    borderWidth: 0,
    borderStyle: 'solid',
    backgroundColor: 'transparent',
    fontFamily: 'System',
    fontSize: type.body.style.fontSize,
  },
});
