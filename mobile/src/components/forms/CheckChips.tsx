import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { radius, space } from '@/theme';
import { AppText } from '../ui/AppText';
import { Tappable } from '../ui/Tappable';
import { Field, type FieldProps } from './Field';

interface Props<T> extends FieldProps {
  /** `text` is what is shown, if that is not the whole name. */
  options: readonly { value: T; name: string; text?: string }[];
  /** In the order in which they were chosen. */
  chosen: readonly T[];
  onChange: (chosen: T[]) => void;
}

/** A few things, any number of which can be chosen. */
export function CheckChips<T extends string | number>({ options, chosen, onChange, ...field }: Props<T>) {
  const { colors, brand } = useTheme();
  return (
    <Field {...field}>
      <View role="group" aria-label={field.label} style={styles.chips}>
        {options.map(({ value, name, text = name }) => {
          const isChosen = chosen.includes(value);
          return (
            <Tappable
              key={value}
              role="checkbox"
              aria-label={name}
              aria-checked={isChosen}
              onPress={() =>
                onChange(isChosen ? chosen.filter((each) => each !== value) : [...chosen, value])
              }
              style={[
                styles.chip,
                isChosen
                  ? { backgroundColor: brand.accent, borderColor: brand.accent }
                  : { borderColor: colors.fieldBorder },
              ]}
            >
              <AppText variant="label" color={isChosen ? colors.onAccent : colors.ink}>
                {text}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xxs },
  chip: {
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xxs + 1,
    borderWidth: 1,
    borderRadius: radius.field,
  },
});
