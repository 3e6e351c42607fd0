import { choreState, findChore } from '@room-based-chore/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { BINDING, CHECKBOX_COLUMN, RULE_HEIGHT } from '@/components/notebook/metrics';
import { StruckName } from '@/components/notebook/StruckName';
import { AppText } from '@/components/ui/AppText';
import { CheckMark } from '@/components/ui/CheckMark';
import { Tappable } from '@/components/ui/Tappable';
import { useHome, useToday } from '@/context/ServicesContext';
import { useReducedMotion, useTheme } from '@/context/ThemeContext';
import { useJustChanged } from '@/hooks/useJustChanged';
import { t } from '@/locales';
import { lateness, scheduleOf } from '@/locales/phrases';
import { space, timing, type Tints } from '@/theme';
import type { RowActions } from './useRowActions';

interface Props {
  id: string;
  tints: Tints;
  actions: RowActions;
}

/** Follows its own chore, so a tick re-renders this row and not the list. */
export const ChoreRow = memo(function ChoreRow({ id, tints, actions }: Props) {
  const { colors } = useTheme();
  const reducedMotion = useReducedMotion();
  const today = useToday();
  const chore = useHome((home) => findChore(home, id));
  const state = chore && choreState(chore, today);
  const isDone = state === 'done';
  const justChanged = useJustChanged(id, isDone, timing.strike);
  if (!chore) return null;

  const late = lateness(chore, today);
  const schedule = scheduleOf(chore, today);
  const details = [late, schedule, chore.note].filter(Boolean).join(' · ');
  const smallPrint = isDone ? 'faded' : 'grey';
  const aim = { subject: id, isSteady: () => actions.isSteady(id) };

  return (
    <View style={[styles.row, { backgroundColor: colors.paper, borderColor: tints.rule }]}>
      <Tappable
        role="checkbox"
        aria-label={chore.name}
        aria-checked={isDone}
        {...aim}
        onPress={() => actions.pressBox(chore)}
        style={styles.box}
      >
        <CheckMark
          checked={isDone}
          color={state === 'upcoming' ? colors.grey : tints.accent}
          softFill={tints.rule}
        />
      </Tappable>
      <Tappable
        aria-label={t('room.edit', { name: chore.name, details })}
        {...aim}
        onPress={() => actions.pressRow(chore)}
        onLongPress={() => actions.holdRow(chore)}
        style={styles.text}
      >
        <StruckName
          name={chore.name}
          struck={isDone}
          changing={justChanged && !reducedMotion}
          inkColor={state === 'upcoming' ? colors.grey : colors.ink}
          lineColor={tints.accent}
        />
        <AppText variant="caption" tone={smallPrint}>
          {late && (
            <>
              <AppText variant="caption" tone="late">
                {late}
              </AppText>
              {' · '}
            </>
          )}
          {schedule}
        </AppText>
        {chore.note && (
          <AppText variant="caption" tone={smallPrint} numberOfLines={1} style={styles.note}>
            {chore.note}
          </AppText>
        )}
      </Tappable>
    </View>
  );
});

const styles = StyleSheet.create({
  // It keeps to its cell's height while the sink holds that.
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    minHeight: RULE_HEIGHT,
    paddingLeft: BINDING,
    borderBottomWidth: 1,
  },
  box: { width: CHECKBOX_COLUMN, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1, justifyContent: 'center', gap: 1, paddingVertical: space.xs + 2, paddingRight: space.sm },
  note: { fontStyle: 'italic' },
});
