import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { radius, space } from '@/theme';
import { Tappable } from '../ui/Tappable';
import { Field } from './Field';

interface Props<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: string;
  onChange: (value: T) => void;
  renderOption: (option: { value: T; label: string }) => ReactNode;
}

export function ChoiceField<T extends string>({ label, options, value, onChange, renderOption }: Props<T>) {
  const { colors, brand } = useTheme();
  const chosenStyle = { borderColor: colors.ink, backgroundColor: brand.wash };
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => (
          <Tappable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={[styles.option, option.value === value ? chosenStyle : { borderColor: colors.border }]}
          >
            {renderOption(option)}
          </Tappable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xxs + 2 },
  option: { alignItems: 'center', justifyContent: 'center', borderWidth: 1.5, borderRadius: radius.pill },
});
