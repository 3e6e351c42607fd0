import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { dayOf, instantOfTime, noonOf, timeOf } from '@room-based-chore/core';
import { Platform, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { localeTag } from '@/locales';
import { fullDate, timeOfDay } from '@/locales/dates';
import { uses24HourClock } from '@/services/device/hourCycle';
import { GuardedInput } from '../taps/GuardedInput';
import { AppText } from '../ui/AppText';
import { Tappable } from '../ui/Tappable';

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`. A browser reports an unfinished or impossible one as empty. */
  value: string;
  onChange: (value: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function DateTimeInput({ mode, label, value, onChange, style }: DateTimeInputProps) {
  const { brand } = useTheme();
  const isDate = mode === 'date';
  const picker = {
    mode,
    value: isDate ? noonOf(value) : instantOfTime(value),
    onValueChange: (_event: unknown, picked: Date) => onChange(isDate ? dayOf(picked) : timeOf(picked)),
  };

  // A time is left to the system, since a locale would override the user's 12- or 24-hour clock.
  if (Platform.OS === 'ios') {
    return (
      <GuardedInput style={styles.compact}>
        <DateTimePicker
          {...picker}
          display="compact"
          locale={isDate ? localeTag() : undefined}
          accentColor={brand.accent}
          accessibilityLabel={label}
        />
      </GuardedInput>
    );
  }

  const shown = isDate ? fullDate(value) : timeOfDay(picker.value, uses24HourClock());
  return (
    <Tappable
      aria-label={label}
      aria-valuetext={shown}
      onPress={() => DateTimePickerAndroid.open(picker)}
      style={[styles.row, style]}
    >
      <AppText>{shown}</AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  compact: { alignItems: 'flex-start' },
  row: { justifyContent: 'center' },
});
