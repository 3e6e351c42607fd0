import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View, type TextStyle } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { GuardedInput } from '../taps/GuardedInput';
import { space } from '@/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Field, type FieldProps, useInputStyle } from './Field';

interface Props<T> extends FieldProps {
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
  /** Shown after the value, for one that is a number. */
  unit?: string;
}

export function SelectField<T extends string | number>({
  options,
  value,
  onChange,
  unit,
  ...field
}: Props<T>) {
  const { colors } = useTheme();
  const inputStyle = useInputStyle(field.error);
  const [isUnfolded, setUnfolded] = useState(false);

  // The choice is read by index, because the web hands numbers back as strings.
  const picker = (
    <GuardedInput>
      <Picker
        accessibilityLabel={field.label}
        selectedValue={value}
        onValueChange={(_value, index) => onChange(options[index]?.value ?? value)}
        mode="dropdown"
        dropdownIconColor={colors.grey}
        itemStyle={{ color: colors.ink }}
        style={Platform.OS === 'web' ? [inputStyle, styles.webSelect] : { color: colors.ink }}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
    </GuardedInput>
  );

  const chosen = options.find((option) => option.value === value)?.label;
  if (Platform.OS !== 'ios') {
    return (
      <Field {...field}>
        <View style={Platform.OS === 'android' && [inputStyle, styles.bare]}>
          {picker}
          <View aria-hidden style={styles.adornments}>
            {unit && (
              <AppText numberOfLines={1}>
                <AppText style={styles.spacer}>{chosen}</AppText> {unit}
              </AppText>
            )}
            {Platform.OS === 'web' && (
              <View style={styles.arrow}>
                <Icon name="chevron-down" size={18} color={colors.grey} />
              </View>
            )}
          </View>
        </View>
      </Field>
    );
  }

  // On iOS a picker is a tall wheel, so it stays folded until it is wanted.
  const toggleWheel = () => {
    Keyboard.dismiss();
    setUnfolded(!isUnfolded);
  };
  return (
    <Field {...field}>
      <Tappable
        aria-label={field.label}
        aria-valuetext={chosen}
        aria-expanded={isUnfolded}
        repeats
        onPress={toggleWheel}
        style={inputStyle}
      >
        <AppText>{unit ? `${chosen} ${unit}` : chosen}</AppText>
      </Tappable>
      {isUnfolded && picker}
    </Field>
  );
}

const styles = StyleSheet.create({
  bare: { paddingHorizontal: 0, paddingVertical: 0 },
  webSelect: { appearance: 'none', paddingRight: space.xxl + space.xxs, fontFamily: 'System' } as TextStyle,
  adornments: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: Platform.OS === 'web' ? space.sm + 1 : space.md,
    pointerEvents: 'none',
  },
  // As wide as the value that the picker draws beneath it.
  spacer: { color: 'transparent' },
  arrow: { marginLeft: 'auto' },
});
