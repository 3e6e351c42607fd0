import type { Suggestion } from '@room-based-chore/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { CheckMark } from '@/components/ui/CheckMark';
import { Tappable } from '@/components/ui/Tappable';
import { useTheme } from '@/context/ThemeContext';
import { t } from '@/locales';
import { rhythmOf } from '@/locales/phrases';
import { space } from '@/theme';

interface Props {
  idea: Suggestion;
  /** Names the room type above the first idea of each group. */
  startsGroup: boolean;
  picked: boolean;
  onToggle: (idea: Suggestion) => void;
}

export const SuggestionRow = memo(function SuggestionRow({ idea, startsGroup, picked, onToggle }: Props) {
  const { brand } = useTheme();
  const rhythm = rhythmOf(idea);
  return (
    <>
      {startsGroup && (
        <AppText variant="label" tone="grey" role="heading" style={styles.group}>
          {t(`roomType.${idea.roomType}`)}
        </AppText>
      )}
      <Tappable
        role="checkbox"
        subject={idea.id}
        repeats
        aria-checked={picked}
        aria-label={t('suggestions.idea', { name: idea.name, rhythm })}
        onPress={() => onToggle(idea)}
        style={styles.row}
      >
        <CheckMark checked={picked} color={brand.accent} />
        <View style={styles.text}>
          <AppText>{idea.name}</AppText>
          <AppText variant="caption" tone="grey">
            {rhythm}
          </AppText>
        </View>
      </Tappable>
    </>
  );
});

const styles = StyleSheet.create({
  group: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xxs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  text: { flex: 1 },
});
