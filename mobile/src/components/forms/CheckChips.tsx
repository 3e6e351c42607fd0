import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Chip } from './Chip';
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
  return (
    <Field {...field}>
      <View role="group" aria-label={field.label} style={styles.chips}>
        {options.map(({ value, name, text }) => {
          const isChosen = chosen.includes(value);
          return (
            <Chip
              key={value}
              role="checkbox"
              name={name}
              text={text}
              isChosen={isChosen}
              onPress={() =>
                onChange(isChosen ? chosen.filter((each) => each !== value) : [...chosen, value])
              }
            />
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xxs },
});
