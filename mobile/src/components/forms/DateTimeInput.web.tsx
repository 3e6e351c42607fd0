import type { ChangeEvent, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { unstable_createElement } from 'react-native-web';
import { useTheme } from '../../context/ThemeContext';
import { size, type } from '../../theme';
import type { DateTimeInputProps } from './DateTimeInput';

export function DateTimeInput({ mode, label, value, onChange, style }: DateTimeInputProps): ReactElement {
  const { colors } = useTheme();
  return unstable_createElement('input', {
    type: mode,
    'aria-label': label,
    value,
    onChange: (event: ChangeEvent<HTMLInputElement>) => onChange(event.target.value),
    style: [styles.input, { color: colors.ink }, style],
  });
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
