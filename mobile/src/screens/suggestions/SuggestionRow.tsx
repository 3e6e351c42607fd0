import type { Suggestion } from '@room-based-chore/core';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { CheckRow } from '@/components/forms/CheckRow';
import { AppText } from '@/components/ui/AppText';
import { t } from '@/locales';
import { periodText } from '@/locales/phrases';
import { space } from '@/theme';

interface Props {
  idea: Suggestion;
  /** Names the room type above the first idea of each group. */
  startsGroup: boolean;
  picked: boolean;
  onToggle: (idea: Suggestion) => void;
}

export const SuggestionRow = memo(function SuggestionRow({ idea, startsGroup, picked, onToggle }: Props) {
  return (
    <>
      {startsGroup && (
        <AppText variant="label" tone="grey" role="heading" style={styles.group}>
          {t(`roomType.${idea.roomType}`)}
        </AppText>
      )}
      <CheckRow
        id={idea.id}
        name={idea.name}
        detail={periodText(idea)}
        checked={picked}
        onPress={() => onToggle(idea)}
      />
    </>
  );
});

const styles = StyleSheet.create({
  group: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xxs },
});
