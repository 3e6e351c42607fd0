import { instantOfTime, isPossibleDate } from '@room-based-chore/core';
import { type ChangeEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { unstable_createElement } from 'react-native-web';
import { useTheme } from '@/context/ThemeContext';
import { fullDate, timeOfDay } from '@/locales/dates';
import { uses24HourClock } from '@/services/device/hourCycle';
import { size, type } from '@/theme';
import { GuardedInput } from '../taps/GuardedInput';
import { AppText } from '../ui/AppText';
import type { DateTimeInputProps } from './DateTimeInput';

function wording({ mode, value }: DateTimeInputProps): string | false {
  if (mode === 'date') return isPossibleDate(value) && fullDate(value);
  return value !== '' && timeOfDay(instantOfTime(value), uses24HourClock());
}

/** A browser words these its own way, so until it is being edited the value reads as it does elsewhere. */
export function DateTimeInput(props: DateTimeInputProps) {
  const { mode, label, value, onChange, style } = props;
  const { colors } = useTheme();
  const [isFocused, setFocused] = useState(false);
  const shown = !isFocused && wording(props);
  const input = unstable_createElement('input', {
    type: mode,
    'aria-label': label,
    value,
    onChange: (event: ChangeEvent<HTMLInputElement>) => onChange(event.target.value),
    onFocus: () => setFocused(true),
    onBlur: () => setFocused(false),
    style: [styles.input, { color: colors.ink }, style, shown && styles.unseen],
  });
  return (
    <GuardedInput>
      {input}
      {shown && (
        <View aria-hidden style={[style, styles.cover]}>
          <AppText numberOfLines={1} style={styles.clearOfIcon}>
            {shown}
          </AppText>
        </View>
      )}
    </GuardedInput>
  );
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
  clearOfIcon: { marginRight: type.body.style.fontSize * 1.25 },
  unseen: { color: 'transparent' },
  cover: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    backgroundColor: 'transparent',
    borderColor: 'transparent',
    pointerEvents: 'none',
  },
});
