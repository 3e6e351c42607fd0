import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { GuardedInput } from '../taps/GuardedInput';
import { AppText } from '../ui/AppText';
import { Tappable } from '../ui/Tappable';
import { Field, type FieldProps, useInputStyle } from './Field';

interface Props<T> extends FieldProps {
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
}

export function SelectField<T extends string | number>({ options, value, onChange, ...field }: Props<T>) {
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
        style={Platform.OS === 'web' ? inputStyle : { color: colors.ink }}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
    </GuardedInput>
  );

  if (Platform.OS === 'web') return <Field {...field}>{picker}</Field>;
  if (Platform.OS === 'android') {
    return (
      <Field {...field}>
        <View style={[inputStyle, styles.bare]}>{picker}</View>
      </Field>
    );
  }

  // On iOS a picker is a tall wheel, so it stays folded until it is wanted.
  const chosen = options.find((option) => option.value === value)?.label;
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
        <AppText>{chosen}</AppText>
      </Tappable>
      {isUnfolded && picker}
    </Field>
  );
}

const styles = StyleSheet.create({ bare: { paddingHorizontal: 0, paddingVertical: 0 } });
