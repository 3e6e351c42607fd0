import type { Person } from '@room-based-chore/core';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/forms/Chip';
import { BINDING } from '@/components/notebook/metrics';
import { t } from '@/locales';
import { MINE } from '@/navigation/routes';
import { space } from '@/theme';

interface Props {
  others: readonly Person[];
  /** `MINE`, a person's id, or undefined for everyone. */
  value?: string;
  onChange: (whose?: string) => void;
}

/** On one line that scrolls, so that eight long names leave the page to the chores. */
export function WhoseChores({ others, value, onChange }: Props) {
  const choices = [{ id: undefined, name: t('who.everyone') }, { id: MINE, name: t('who.mine') }, ...others];
  return (
    <View role="radiogroup" aria-label={t('who.filter')} style={styles.bar}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.choices}>
        {choices.map(({ id, name }) => (
          <Chip
            key={id ?? ''}
            role="radio"
            name={name}
            isChosen={id === value}
            onPress={() => onChange(id)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { marginLeft: BINDING + space.xxs },
  choices: { gap: space.xxs, paddingTop: space.xs, paddingRight: space.sm },
});
